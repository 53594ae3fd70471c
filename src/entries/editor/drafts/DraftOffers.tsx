import type { ReactElement } from 'react';

import { useAsyncQuery } from '../../../shared/hooks/useAsyncQuery';
import { useIsScreenUncovered } from '../../../shared/hooks/useIsScreenUncovered';
import { useRepository, useServices } from '../../../shared/state/appContext';
import { DraftOfferCard } from './DraftOfferCard';
import { listDraftOffers } from './listDraftOffers';

/** One card for each draft. A card stays until its draft is saved or discarded. */
export function DraftOffers(): ReactElement[] {
  const services = useServices();
  const repository = useRepository();
  const isUncovered = useIsScreenUncovered();
  const { state } = useAsyncQuery(() => listDraftOffers(services, repository), isUncovered);
  const offers = state.status === 'loaded' ? state.result : [];

  return offers.map((offer) => <DraftOfferCard key={offer.entryId} offer={offer} />);
}
