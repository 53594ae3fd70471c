import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import { Section } from '../../../shared/components/Section';
import { FormTextField } from '../../../shared/forms/FormTextField';
import { useTheme } from '../../../shared/theme/useTheme';
import { ErrorAnchor } from '../components/ErrorAnchor';
import type { SectionProps } from '../form/formSchema';
import { PeriodFields } from './PeriodFields';

export function EventDateSection({ form }: SectionProps): ReactElement {
  const { tw } = useTheme();
  const { control } = form;
  const [isExpanded, setIsExpanded] = useState(() =>
    form.getValues(['month', 'day']).some((text) => text !== ''),
  );
  const expandAction = { label: 'Add month and day', onPress: () => setIsExpanded(true) };
  return (
    <Section icon={Hourglass} title="When" action={isExpanded ? undefined : expandAction}>
      <PeriodFields form={form} />
      {isExpanded && (
        <ErrorAnchor names={['month', 'day']} style={tw`gap-1.5`}>
          <View style={tw`flex-row gap-2.5`}>
            <View style={tw`flex-1`}>
              <FormTextField
                control={control}
                name="month"
                label="Month"
                keyboardType="number-pad"
              />
            </View>
            <View style={tw`flex-1`}>
              <FormTextField control={control} name="day" label="Day" keyboardType="number-pad" />
            </View>
          </View>
          <Text style={tw`type-caption`}>
            Numbers in your own calendar. They order the events of one year.
          </Text>
        </ErrorAnchor>
      )}
    </Section>
  );
}
