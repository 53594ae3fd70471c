import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { CardList } from '../../../shared/components/CardList';
import { Section } from '../../../shared/components/Section';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { MARK_DIRTY, type SectionProps } from '../form/formSchema';
import { PeriodFields } from './PeriodFields';

export function LifespanSection({ form }: SectionProps): ReactElement {
  const { field } = useController({ control: form.control, name: 'alive' });

  function changeAlive(isAlive: boolean): void {
    field.onChange(isAlive);
    if (isAlive) {
      form.setValue('endYear', '', MARK_DIRTY);
      form.clearErrors('endYear');
    }
  }

  return (
    <Section icon={Hourglass} title="Lifespan">
      <PeriodFields form={form} isEndDisabled={field.value} />
      <CardList>
        <SwitchRow label="Still alive" value={field.value} onChange={changeAlive} />
      </CardList>
    </Section>
  );
}
