import type { ReactNode } from 'react';
import { SolverForm } from '@/components/input/SolverForm';
import { FormStoreContext } from '@/hooks/input/formStore';
import { useStoredForm } from '@/hooks/input/useStoredForm';
import type { StackScreenProps } from '@/navigation/types';

export function SolverInputScreen(props: StackScreenProps<'SolverInput'>): ReactNode {
  // Navigating to this route while it is open can change its solver, which needs a new form.
  return <StoredSolverForm key={props.route.params.solverId} {...props} />;
}

function StoredSolverForm(props: StackScreenProps<'SolverInput'>): ReactNode {
  const formStore = useStoredForm(props);
  return (
    <FormStoreContext value={formStore}>
      <SolverForm solverId={props.route.params.solverId} />
    </FormStoreContext>
  );
}
