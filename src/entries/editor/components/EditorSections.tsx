import type { ComponentType, ReactElement } from 'react';

import type { EntryType } from '../../../domain/schemas/entrySchemas';
import { ConnectionsSection } from '../connections/ConnectionsSection';
import { CustomFieldsSection } from '../customFields/CustomFieldsSection';
import type { SectionProps } from '../form/formSchema';
import { NotesSection } from '../notes/NotesSection';
import type { NotesProps } from '../notes/notesStore';
import { ActivePeriodSection } from '../sections/ActivePeriodSection';
import { EventDateSection } from '../sections/EventDateSection';
import { ItemYearSection } from '../sections/ItemYearSection';
import { LifespanSection } from '../sections/LifespanSection';
import { LocationMapSection } from '../sections/LocationMapSection';
import { LocationSection } from '../sections/LocationSection';
import { TextListSection } from '../sections/TextListSection';

interface TypeSections {
  /** Shown after the common fields. */
  main: ComponentType<SectionProps>[];
  /** Shown after the notes. */
  optional: ComponentType<SectionProps>[];
}

const SECTIONS_BY_TYPE: Record<EntryType, TypeSections> = {
  character: { main: [LifespanSection], optional: [ConnectionsSection, LocationSection] },
  organisation: { main: [ActivePeriodSection, ConnectionsSection], optional: [LocationSection] },
  item: { main: [ItemYearSection, ConnectionsSection], optional: [LocationSection] },
  event: { main: [EventDateSection, ConnectionsSection], optional: [LocationSection] },
  location: { main: [LocationSection, LocationMapSection], optional: [] },
};

export function EditorSections({ notesStore, ...sectionProps }: NotesProps): ReactElement {
  const { main, optional } = SECTIONS_BY_TYPE[sectionProps.subject.type];
  const renderSection = (TypeSection: ComponentType<SectionProps>, index: number): ReactElement => (
    <TypeSection key={index} {...sectionProps} />
  );
  return (
    <>
      {main.map(renderSection)}
      <CustomFieldsSection {...sectionProps} />
      <NotesSection {...sectionProps} notesStore={notesStore} />
      {optional.map(renderSection)}
      <TextListSection form={sectionProps.form} name="aliases" />
      <TextListSection form={sectionProps.form} name="tags" />
    </>
  );
}
