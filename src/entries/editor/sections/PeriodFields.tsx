import type { ReactElement } from 'react';

import { FormPeriodInputs } from '../../../shared/forms/FormPeriodInputs';
import { ErrorAnchor } from '../components/ErrorAnchor';
import type { EntryForm } from '../form/formSchema';

interface PeriodFieldsProps {
  form: EntryForm;
  isEndDisabled?: boolean;
}

export function PeriodFields({ form, isEndDisabled }: PeriodFieldsProps): ReactElement {
  return (
    <ErrorAnchor names={['startYear', 'endYear']}>
      <FormPeriodInputs
        control={form.control}
        startName="startYear"
        endName="endYear"
        startLabel="Start year"
        endLabel="End year"
        isEndDisabled={isEndDisabled}
      />
    </ErrorAnchor>
  );
}
