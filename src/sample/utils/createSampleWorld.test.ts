import { buildMutationContext } from '../../../dev/testing/builders';
import { findContinuityIssues } from '../../domain/continuity/findContinuityIssues';
import { resolveMention } from '../../domain/mentions/mentionBindings';
import { findMentionSpans } from '../../domain/mentions/mentionSyntax';
import { listEntries } from '../../domain/queries/entryQueries';
import { createSampleWorld } from './createSampleWorld';

describe('createSampleWorld', () => {
  const { world } = createSampleWorld(buildMutationContext());

  it('has exactly two continuity findings', () => {
    expect(findContinuityIssues(world)).toHaveLength(2);
  });

  it('has a target for every mention', () => {
    const unresolvedSpans = listEntries(world).flatMap(({ notes, mentions }) =>
      findMentionSpans(notes).filter(({ label }) => !resolveMention(world, mentions, label)),
    );

    expect(unresolvedSpans).toEqual([]);
  });

  it('gives a second sample another world id', () => {
    expect(createSampleWorld(buildMutationContext()).world.id).not.toBe(world.id);
  });
});
