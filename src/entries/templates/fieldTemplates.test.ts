import { buildWorld } from '../../../dev/testing/builders';
import { updateFieldTemplate } from './fieldTemplates';

describe('updateFieldTemplate', () => {
  it('changes only the template of its type', () => {
    const world = updateFieldTemplate(buildWorld(), 'item', () => ['Maker']);

    expect(world.fieldTemplates).toEqual({ ...buildWorld().fieldTemplates, item: ['Maker'] });
  });

  it('refuses a label that the template has in another case', () => {
    const world = updateFieldTemplate(buildWorld(), 'item', () => ['Maker']);

    expect(() => updateFieldTemplate(world, 'item', (labels) => [...labels, 'maker'])).toThrow(
      'This template already has that field',
    );
  });

  it('refuses a 51st label', () => {
    const labels = Array.from({ length: 51 }, (_, index) => `Field ${index}`);

    expect(() => updateFieldTemplate(buildWorld(), 'item', () => labels)).toThrow(
      'Use at most 50 custom fields',
    );
  });
});
