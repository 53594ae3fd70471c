import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { useOverlayStore, useRepository, useServices } from '../../../shared/state/appContext';
import { DraftOfferCard } from './DraftOfferCard';
import { listDraftOffers, type DraftOffer } from './listDraftOffers';

/** One card for each draft. A card stays until its draft is saved or discarded. */
export function DraftOffers(): ReactElement[] {
  const services = useServices();
  const repository = useRepository();
  const isFocused = useIsFocused();
  const hasOverlay = useOverlayStore((state) => state.overlays.length > 0);
  const [offers, setOffers] = useState<DraftOffer[]>([]);

  useEffect(() => {
    // A dialog can discard a draft, or rename or delete its world.
    if (isFocused && !hasOverlay) {
      listDraftOffers(services, repository).then(setOffers, services.logError);
    }
  }, [isFocused, hasOverlay, services, repository]);

  return offers.map((offer) => <DraftOfferCard key={offer.entryId} offer={offer} />);
}
