import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';

import { resolveMention } from '../../../domain/mentions/mentionBindings';
import type { NoteSpan } from '../../../domain/notes/noteTree';
import type { Entry } from '../../../domain/schemas/entrySchemas';
import { useOverlay } from '../../../shared/overlay/useOverlay';
import { useAppNavigation } from '../../../shared/state/appContext';
import { useWorld } from '../../../shared/state/useWorld';
import { useTheme } from '../../../shared/theme/useTheme';
import { UnresolvedMentionSheet } from './UnresolvedMentionSheet';

/** By heading level; 0 is a paragraph. */
const TEXT_CLASSES = ['type-body', 'type-title', 'type-heading'];
const MINOR_HEADING_CLASSES = 'type-body font-extrabold';

interface NoteTextProps {
  source: Entry;
  spans: readonly NoteSpan[];
  headingLevel?: number;
}

function getFontClass(isBold: boolean, isItalic: boolean): string {
  if (isBold) {
    return isItalic ? 'font-bold-italic' : 'font-bold';
  }
  return isItalic ? 'font-italic' : 'font-regular';
}

/** One paragraph or heading, with its emphasis and mention links. */
export function NoteText({ source, spans, headingLevel = 0 }: NoteTextProps): ReactElement {
  const { tw } = useTheme();
  const world = useWorld();
  const navigation = useAppNavigation();
  const showOverlay = useOverlay();
  const isHeading = headingLevel > 0;

  function renderSpan({ text, isBold, isItalic, isMention }: NoteSpan, index: number): ReactNode {
    if (!isBold && !isItalic && !isMention) {
      return text;
    }
    const fontStyle = tw.style(getFontClass(isBold || isHeading, isItalic));
    if (!isMention) {
      return (
        <Text key={index} style={fontStyle}>
          {text}
        </Text>
      );
    }
    const target = resolveMention(world, source.mentions, text);
    if (!target) {
      return (
        <Text
          key={index}
          role="button"
          style={[fontStyle, { textDecorationLine: 'underline', textDecorationStyle: 'dotted' }]}
          onPress={() => showOverlay(<UnresolvedMentionSheet source={source} label={text} />)}
        >
          {text}
        </Text>
      );
    }
    return (
      <Text
        key={index}
        role="link"
        style={tw.style(`${getFontClass(true, isItalic)} text-${target.type}-text`)}
        onPress={() => navigation.push('EntryDetail', { entryId: target.id })}
      >
        {target.name}
      </Text>
    );
  }

  return (
    <Text
      selectable
      role={isHeading ? 'heading' : undefined}
      style={tw.style(TEXT_CLASSES[headingLevel] ?? MINOR_HEADING_CLASSES)}
    >
      {spans.map(renderSpan)}
    </Text>
  );
}
