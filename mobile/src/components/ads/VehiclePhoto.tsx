import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { isHttpsUrl } from '@/lib/urls';

interface VehiclePhotoProps {
  /** Loaded only over HTTPS. */
  url?: string | null;
  /** A file on the device. */
  localUri?: string;
  label?: string;
  className: string;
}

export function VehiclePhoto({
  url,
  localUri,
  label = '',
  className,
}: VehiclePhotoProps): ReactNode {
  const [failedUri, setFailedUri] = useState<string>();
  const uri = url && isHttpsUrl(url) ? url : localUri;
  return (
    <View
      aria-hidden={!label}
      className={`items-center justify-center overflow-hidden bg-border ${className}`}
    >
      {uri && uri !== failedUri ? (
        <Image
          source={uri}
          recyclingKey={uri}
          accessible={Boolean(label)}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(uri)}
        />
      ) : (
        <Icon name="image-outline" color="outline" size={28} />
      )}
    </View>
  );
}
