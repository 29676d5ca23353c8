import { memo, type ReactNode } from 'react';
import { Formula } from '@/components/formula/Formula';
import { Card } from '@/components/shared/Card';
import { useFormSelector } from '@/hooks/input/formStore';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { findChosenRelation } from '@/services/input/form';
import { printText } from '@/services/math/printing/printText';

/** A longer template is set smaller, which keeps most on one line. */
const MAX_SHORT_TEMPLATE_LENGTH = 24;

/** The formula whose letters the fields fill in. */
export const TemplateCard = memo(function TemplateCard(): ReactNode {
  const printOptions = usePrintOptions();
  const template = useFormSelector(({ form }) => form.mode.template);
  const relation = useFormSelector(({ form }) => findChosenRelation(form));
  if (!template) return null;
  const expr =
    relation && template.kind === 'relation' ? { ...template, operators: [relation] } : template;
  const isShort = printText(expr, printOptions).length <= MAX_SHORT_TEMPLATE_LENGTH;
  return (
    <Card>
      <Formula expr={expr} size={isShort ? 'lg' : 'md'} align="center" />
    </Card>
  );
});
