import { buildWorld } from '../../../../dev/testing/builders';
import { entryFormSchema } from './formSchema';
import { createFormValues, type FormValues } from './formValues';

const VALID_VALUES = {
  ...createFormValues(buildWorld(), { type: 'event', entryId: 'new' }),
  name: 'Siege',
};

function listIssues(changes: Partial<FormValues>): string[] {
  const { error } = entryFormSchema.safeParse({ ...VALID_VALUES, ...changes });
  return error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];
}

describe('entryFormSchema', () => {
  it('accepts a form with only a name', () => {
    expect(listIssues({})).toEqual([]);
  });

  it('accepts an end year equal to the start year', () => {
    expect(listIssues({ startYear: '0', endYear: '0' })).toEqual([]);
  });

  it('reports the year order together with the errors of other fields', () => {
    const issues = listIssues({ startYear: '200', endYear: '150', month: '0' });

    expect(issues).toEqual([
      'month: Use a whole number from 1 to 9,999',
      'endYear: End year is before start year',
    ]);
  });

  it('does not compare the end year with an unreadable start year', () => {
    const issues = listIssues({ startYear: '1e3', endYear: '150' });

    expect(issues).toEqual(['startYear: Enter a whole year, such as 120 or −300']);
  });

  it('requires a label for a custom field that has a value', () => {
    const rows = [{ id: null, label: ' ', value: 'Green', presetLabel: '' }];

    const issues = listIssues({ customFields: { rows, order: [0] } });

    expect(issues).toEqual(['customFields.rows.0.label: Enter a label']);
  });

  it('reports a 31st tag at the tag input', () => {
    const items = Array.from({ length: 30 }, (_, index) => `tag ${index}`);

    const issues = listIssues({ tags: { items, text: 'one more' } });

    expect(issues).toEqual(['tags.text: Use at most 30 tags']);
  });
});
