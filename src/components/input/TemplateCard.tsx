import { memo, type ReactNode } from 'react';
import { Formula } from '@/components/formula/Formula';
import { Card } from '@/components/shared/Card';
import { findChosenRelation } from '@/services/input/form';
import { useFormSelector } from './formStore';

/** The formula whose letters the fields fill in. */
export const TemplateCard = memo(function TemplateCard(): ReactNode {
  const template = useFormSelector(({ form }) => form.mode.template);
  const relation = useFormSelector(({ form }) => findChosenRelation(form));
  if (!template) return null;
  const expr =
    relation && template.kind === 'relation' ? { ...template, operators: [relation] } : template;
  return (
    <Card>
      <Formula expr={expr} size="lg" align="center" />
    </Card>
  );
});
