import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useDraft} from '../../../shared/hooks/useDraft';
import type {ScreenProps} from '../../../shared/navigation';
import {usePhotoUploads} from '../../photos';
import type {BookingDraft, BookingScope, Preselection} from '../booking.types';
import {
  applyPreselection,
  buildInitialDraft,
  getDraftKey,
} from '../utils/draft.utils';

type NewRequestProps = ScreenProps<'NewRequest'>;

/**
 * Passes the route's preselection to `onPreselect` and removes it from the params, so that it
 * applies once. Another arrives when the user returns from adding a property or a unit.
 */
function usePreselection(onPreselect: (preselection: Preselection) => void) {
  const navigation = useNavigation<NewRequestProps['navigation']>();
  const {serviceTypeId, propertyId, unitId, addedUnitId} =
    useRoute<NewRequestProps['route']>().params ?? {};
  const handlePreselect = useEffectEvent(onPreselect);

  useEffect(() => {
    if (serviceTypeId || propertyId) {
      handlePreselect({serviceTypeId, propertyId, unitId, addedUnitId});
      navigation.setParams({
        serviceTypeId: undefined,
        propertyId: undefined,
        unitId: undefined,
        addedUnitId: undefined,
      });
    }
  }, [navigation, serviceTypeId, propertyId, unitId, addedUnitId]);
}

export function useBookingDraft(scope: BookingScope) {
  const draftKey = getDraftKey(scope);
  const {
    draft: savedDraft,
    saveDraft,
    clearDraft,
  } = useDraft<BookingDraft>(draftKey);
  const draft = savedDraft ?? buildInitialDraft(scope);
  const uploads = usePhotoUploads(`${draftKey}:photos`);
  const [isRestored, setIsRestored] = useState(
    Boolean(savedDraft?.description) || uploads.photos.length > 0,
  );

  usePreselection(preselection =>
    saveDraft(applyPreselection(draft, preselection)),
  );

  function updateDraft(changes: Partial<BookingDraft>) {
    saveDraft({...draft, ...changes});
  }

  function discardDraft() {
    clearDraft();
    uploads.clear();
    setIsRestored(false);
  }

  return {draft, uploads, isRestored, updateDraft, discardDraft};
}
