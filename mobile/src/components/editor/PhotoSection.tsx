import { MAX_PHOTO_COUNT } from '@tabelou/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { VehiclePhoto } from '@/components/ads/VehiclePhoto';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { chooseOption, type Option } from '@/components/ui/prompts';
import { Section } from '@/components/ui/Section';
import type { PhotoPicker } from '@/hooks/usePhotoPicker';
import { changeVehicleFields, type DraftPhoto, type VehicleForm } from '@/lib/forms/vehicle-form';
import { getAppServices } from '@/services/app-services';
import { openSystemSettings } from '@/services/device/links';

const SOURCE_ICONS = [
  ['camera', 'camera'],
  ['gallery', 'images'],
] as const;

function DraftThumbnail({ photo }: { photo: DraftPhoto }): ReactNode {
  const { data: localUri } = useQuery({
    queryKey: ['photo-file', photo.id],
    queryFn: () => getAppServices().photoFiles.getUri(photo.id),
    enabled: !photo.thumbnailUrl,
    staleTime: Infinity,
  });
  return (
    <VehiclePhoto
      url={photo.thumbnailUrl}
      localUri={localUri}
      className="aspect-[4/3] rounded-xl"
    />
  );
}

export function PhotoSection({
  form,
  picker,
}: {
  form: VehicleForm;
  picker: PhotoPicker;
}): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'photos' });
  const photos = field.value;

  async function editPhoto(photo: DraftPhoto, index: number): Promise<void> {
    const moves: Option<number>[] = [
      { value: 0, label: t('photos.makeCover'), icon: 'star' },
      { value: index - 1, label: t('photos.moveEarlier'), icon: 'arrow-back' },
      { value: index + 1, label: t('photos.moveLater'), icon: 'arrow-forward' },
    ];
    const newIndex = await chooseOption<number | null>(
      t('ad.photo', { position: index + 1, total: photos.length }),
      [
        ...moves.filter(({ value }) => value !== index && value in photos),
        { value: null, label: t('photos.remove'), icon: 'trash', isDestructive: true },
      ],
    );
    if (newIndex === undefined) return;
    const newPhotos = form.getValues('photos').filter(({ id }) => id !== photo.id);
    if (newIndex === null)
      changeVehicleFields(form, {
        removedPhotoIds: [...form.getValues('removedPhotoIds'), photo.id],
      });
    else newPhotos.splice(newIndex, 0, photo);
    changeVehicleFields(form, { photos: newPhotos });
  }

  return (
    <Section
      title={t('fields.photos')}
      subtitle={t('photos.count', { current: photos.length, limit: MAX_PHOTO_COUNT })}
    >
      {photos.length > 0 && (
        <View className="-m-1 flex-row flex-wrap">
          {photos.map((photo, index) => (
            <Pressable
              key={photo.id}
              role="button"
              aria-label={t('ad.photo', { position: index + 1, total: photos.length })}
              onPress={() => editPhoto(photo, index)}
              className="w-1/3 p-1 active:opacity-70"
            >
              <DraftThumbnail photo={photo} />
              {index === 0 && (
                <View className="absolute bottom-2 left-2">
                  <Badge tone="brand" label={t('photos.cover')} />
                </View>
              )}
            </Pressable>
          ))}
        </View>
      )}
      <View className="flex-row gap-2">
        {SOURCE_ICONS.map(([source, icon]) => (
          <Button
            key={source}
            variant="secondary"
            className="flex-1"
            icon={icon}
            label={t(`photos.${source}`)}
            isDisabled={photos.length >= MAX_PHOTO_COUNT}
            isLoading={picker.isPending && picker.variables === source}
            onPress={() => picker.mutate(source)}
          />
        ))}
      </View>
      {fieldState.error && <FieldError error={t('photos.required')} />}
      {picker.data === 'denied' && (
        <Notice
          tone="danger"
          message={t('photos.denied')}
          action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
        />
      )}
    </Section>
  );
}
