import {
  itemSchema,
  locationSchema,
  organisationSchema,
  type Entry,
  type EntryByType,
  type EntryCategory,
  type EntryType,
} from './schemas/entrySchemas';

interface EntryTypeDefinition {
  collectionName: `${EntryType}s`;
  label: string;
  pluralLabel: string;
  /** Empty for a type whose category is the free text in `categoryText`. */
  categories: readonly EntryCategory[];
}

export const ENTRY_TYPES: readonly EntryType[] = [
  'character',
  'organisation',
  'item',
  'event',
  'location',
];

export const ENTRY_TYPE_DEFINITIONS: Record<EntryType, EntryTypeDefinition> = {
  character: {
    collectionName: 'characters',
    label: 'Character',
    pluralLabel: 'Characters',
    categories: [],
  },
  organisation: {
    collectionName: 'organisations',
    label: 'Organisation',
    pluralLabel: 'Organisations',
    categories: organisationSchema.shape.category.options,
  },
  item: {
    collectionName: 'items',
    label: 'Item',
    pluralLabel: 'Items',
    categories: itemSchema.shape.category.options,
  },
  event: { collectionName: 'events', label: 'Event', pluralLabel: 'Events', categories: [] },
  location: {
    collectionName: 'locations',
    label: 'Location',
    pluralLabel: 'Locations',
    categories: locationSchema.shape.category.options,
  },
};

export const CATEGORY_LABELS: Record<EntryCategory, string> = {
  nation: 'Nation',
  guild: 'Guild',
  army: 'Army',
  weapon: 'Weapon',
  magic: 'Magic',
  treasure: 'Treasure',
  region: 'Region',
  settlement: 'Settlement',
  building: 'Building',
  other: 'Other',
};

/** The label of the `locationId` field. */
export const LOCATION_LABELS: Record<EntryType, string> = {
  character: 'Home',
  organisation: 'Based in',
  item: 'Kept in',
  event: 'Place',
  location: 'Inside',
};

type EntryIdentity = Pick<Entry, 'id' | 'worldId' | 'name' | 'updatedAt'>;

const EMPTY_FIELDS = {
  categoryText: '',
  summary: '',
  notes: '',
  imagePath: null,
  customFields: [],
  aliases: [],
  tags: [],
  mentions: [],
  locationId: null,
};
const EMPTY_DATED_FIELDS = { ...EMPTY_FIELDS, startYear: null, endYear: null };

const ENTRY_FACTORIES: { [Type in EntryType]: (identity: EntryIdentity) => EntryByType[Type] } = {
  character: (identity) => ({
    ...identity,
    ...EMPTY_DATED_FIELDS,
    type: 'character',
    alive: false,
  }),
  organisation: (identity) => ({
    ...identity,
    ...EMPTY_DATED_FIELDS,
    type: 'organisation',
    category: 'other',
  }),
  item: (identity) => ({
    ...identity,
    ...EMPTY_FIELDS,
    type: 'item',
    category: 'other',
    year: null,
  }),
  event: (identity) => ({
    ...identity,
    ...EMPTY_DATED_FIELDS,
    type: 'event',
    month: null,
    day: null,
  }),
  location: (identity) => ({
    ...identity,
    ...EMPTY_FIELDS,
    type: 'location',
    category: 'other',
    mapId: null,
  }),
};

/** Returns an entry of `type` in which every optional field is empty. */
export function createEntry<Type extends EntryType>(
  type: Type,
  identity: EntryIdentity,
): EntryByType[Type] {
  return ENTRY_FACTORIES[type](identity);
}

/** Returns the most specific name of the kind of `entry`: its own text, category or type. */
export function getCategoryLabel(entry: Entry): string {
  if (entry.categoryText !== '') {
    return entry.categoryText;
  }
  if ('category' in entry && entry.category !== 'other') {
    return CATEGORY_LABELS[entry.category];
  }
  return ENTRY_TYPE_DEFINITIONS[entry.type].label;
}
