import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';

import { IconBadge } from '../components/IconBadge';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../theme/useTheme';

const TITLE = 'No matches';

interface NoMatchesProps {
  message?: string;
  /** A button that widens the search. */
  children?: ReactNode;
}

/** Compact and at the top of the list, so that the keyboard covers neither it nor its buttons. */
export function NoMatches({
  message = 'Check the spelling, or try fewer words.',
  children,
}: NoMatchesProps): ReactElement {
  const { tw } = useTheme();
  useAnnouncement(TITLE);
  return (
    <View style={tw`items-center gap-1.5 px-4 pb-3 pt-5`}>
      <IconBadge icon={SearchX} size={52} />
      <Text role="heading" style={tw`type-heading pt-1 text-center`}>
        {TITLE}
      </Text>
      <Text style={tw`type-secondary text-center`}>{message}</Text>
      {children}
    </View>
  );
}
