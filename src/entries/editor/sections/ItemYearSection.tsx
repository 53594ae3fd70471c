import type { ReactElement } from 'react';

import { FormYearInput } from '../../../shared/forms/FormYearInput';
import { ErrorAnchor } from '../components/ErrorAnchor';
import type { SectionProps } from '../form/formSchema';

export function ItemYearSection({ form }: SectionProps): ReactElement {
  return (
    <ErrorAnchor names={['year']}>
      <FormYearInput
        control={form.control}
        name="year"
        label="Year"
        hint="When it was made or found. This puts it on the timeline."
      />
    </ErrorAnchor>
  );
}
