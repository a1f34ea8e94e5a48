import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, type IconButtonVariant } from '@/components/ui/IconButton';
import { useFavorite } from '@/hooks/useFavorite';

export function FavoriteButton({
  vehicleId,
  variant,
}: {
  vehicleId: string;
  variant?: IconButtonVariant;
}): ReactNode {
  const { t } = useTranslation();
  const { isFavorite, toggleFavorite } = useFavorite(vehicleId);
  return (
    <IconButton
      variant={variant}
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? 'danger' : 'foreground'}
      label={t(isFavorite ? 'favorites.remove' : 'favorites.add')}
      onPress={toggleFavorite}
    />
  );
}
