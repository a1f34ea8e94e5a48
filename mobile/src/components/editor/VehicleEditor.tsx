import type { FieldErrors, VehicleStatus } from '@tabelou/contract';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ActionBar, ScrollContent } from '@/components/ui/Screen';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { useVehicleSave } from '@/hooks/useVehicleSave';
import { ApiError } from '@/lib/api-error';
import { createFormResolver } from '@/lib/forms/fields';
import {
  findDraftErrors,
  toVehicleFormValues,
  vehicleFormSchema,
  type VehicleDraft,
  type VehicleFormOutput,
} from '@/lib/forms/vehicle-form';
import { playSuccessFeedback } from '@/services/device/haptics';
import { useOfflineDraftStore } from '@/stores/offline-draft-store';
import { showToast } from '@/stores/toast-store';
import { DetailSections } from './DetailSections';
import { PhotoSection } from './PhotoSection';
import { PriceSection } from './PriceSection';
import { VersionSection } from './VersionSection';

/** These controls take no focus, and they are at the top of the form. */
const TOP_FIELD_NAMES = ['photos', 'brand', 'model', 'modelYear', 'fipeCode'];

export function VehicleEditor({
  initialDraft,
  status,
}: {
  initialDraft: VehicleDraft;
  status: VehicleStatus;
}): ReactNode {
  const { t } = useTranslation();
  const { id, isNew } = initialDraft;
  const scrollViewRef = useRef<ScrollView>(null);
  const [defaultValues] = useState(() => toVehicleFormValues(initialDraft));
  const form = useForm({ resolver: createFormResolver(vehicleFormSchema), defaultValues });
  const { mutation, progress } = useVehicleSave(status, () => form.reset(form.getValues()));
  const leaveScreen = useLeaveGuard(form.formState.isDirty, mutation.isPending);
  const photoPicker = usePhotoPicker(form, () => {
    const output = vehicleFormSchema.safeParse(form.getValues()).data;
    return output && status === 'draft' ? buildDraft(output) : undefined;
  });

  useEffect(() => {
    useOfflineDraftStore.setState({ editingId: id });
    return () => void useOfflineDraftStore.setState({ editingId: null });
  }, [id]);

  function showFieldErrors(errors: FieldErrors): void {
    const isAtTop = TOP_FIELD_NAMES.some((name) => name in errors);
    if (isAtTop) scrollViewRef.current?.scrollTo({ y: 0 });
    const names = vehicleFormSchema.keyof().options.filter((name) => name in errors);
    for (const name of names)
      form.setError(
        name,
        { message: errors[name] },
        { shouldFocus: !isAtTop && name === names[0] },
      );
  }

  function buildDraft({ photos, removedPhotoIds, ...fields }: VehicleFormOutput): VehicleDraft {
    return { id, isNew, fields, city: form.getValues('cityId'), photos, removedPhotoIds };
  }

  function saveVehicle(draft: VehicleDraft, shouldPublish: boolean): void {
    const errors = findDraftErrors(draft, shouldPublish || status === 'active');
    if (Object.keys(errors).length > 0) {
      showFieldErrors(errors);
      return showToast(t('editor.fixErrors'));
    }
    Keyboard.dismiss();
    mutation.mutate(
      { draft, shouldPublish },
      {
        onError: (error) => error instanceof ApiError && showFieldErrors(error.fields),
        onSuccess(messageKey) {
          if (!messageKey) return;
          if (messageKey === 'editor.published') playSuccessFeedback();
          showToast(t(messageKey));
          leaveScreen();
        },
      },
    );
  }

  function submitForm(shouldPublish: boolean): void {
    void form.handleSubmit(
      (output) => saveVehicle(buildDraft(output), shouldPublish),
      () => showToast(t('editor.fixErrors')),
    )();
  }

  const canPublish = status === 'draft' || status === 'archived';
  const isPublishing = mutation.isPending && mutation.variables.shouldPublish;
  const isBusy = mutation.isPending || photoPicker.isPending;
  return (
    <>
      {/* An edit during the upload would not be saved. */}
      <View
        className={`flex-1 ${mutation.isPending ? 'pointer-events-none opacity-60' : ''}`}
        collapsable={false}
      >
        <ScrollContent ref={scrollViewRef}>
          <PhotoSection form={form} picker={photoPicker} />
          <VersionSection form={form} />
          <PriceSection form={form} />
          <DetailSections form={form} />
        </ScrollContent>
      </View>
      <ActionBar>
        {progress && (
          <ProgressBar
            label={t('photos.uploading', { ...progress })}
            fraction={progress.fraction}
          />
        )}
        <View className="flex-row gap-2">
          <Button
            variant={canPublish ? 'secondary' : 'primary'}
            className="flex-1"
            label={t(status === 'draft' ? 'editor.saveDraft' : 'common.save')}
            isDisabled={isBusy}
            isLoading={mutation.isPending && !isPublishing}
            onPress={() => submitForm(false)}
          />
          {canPublish && (
            <Button
              className="flex-1"
              label={t('editor.publish')}
              isDisabled={isBusy}
              isLoading={isPublishing}
              onPress={() => submitForm(true)}
            />
          )}
        </View>
      </ActionBar>
    </>
  );
}
