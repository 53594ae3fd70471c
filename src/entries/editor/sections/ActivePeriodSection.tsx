import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { Section } from '../../../shared/components/Section';
import type { SectionProps } from '../form/formSchema';
import { PeriodFields } from './PeriodFields';

export function ActivePeriodSection({ form }: SectionProps): ReactElement {
  return (
    <Section icon={Hourglass} title="Active period">
      <PeriodFields form={form} />
    </Section>
  );
}
