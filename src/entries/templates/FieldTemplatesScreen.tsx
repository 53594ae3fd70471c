import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { ENTRY_TYPES } from '../../domain/entryTypes';
import { Screen } from '../../shared/layout/Screen';
import { ScreenScrollView } from '../../shared/layout/ScreenScrollView';
import { useTheme } from '../../shared/theme/useTheme';
import { TemplateSection } from './TemplateSection';

export function FieldTemplatesScreen(): ReactElement {
  const { tw } = useTheme();
  return (
    <Screen title="Field templates">
      <ScreenScrollView>
        <Text style={tw`type-secondary`}>
          Every new entry starts with its template’s fields. Those you leave empty aren’t kept, and
          existing entries never change.
        </Text>
        {ENTRY_TYPES.map((type) => (
          <TemplateSection key={type} type={type} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
