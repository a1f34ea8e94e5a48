import type { Photo } from '@tabelou/contract';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { VehiclePhoto } from './VehiclePhoto';

export function PhotoCarousel({ photos }: { photos: Photo[] }): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [currentIndex, setCurrentIndex] = useState(0);
  const scrollToIndex = (index: number): void =>
    scrollViewRef.current?.scrollTo({ x: index * width });

  return (
    <View
      className="aspect-[4/3] justify-center overflow-hidden rounded-2xl bg-border"
      onLayout={({ nativeEvent }) =>
        setWidth((previousWidth) => nativeEvent.layout.width || previousWidth)
      }
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / (width || 1)))
        }
      >
        {photos.map((photo, index) => (
          <View key={photo.id} style={{ width }}>
            {Math.abs(index - currentIndex) <= 1 && (
              <VehiclePhoto
                url={photo.url}
                label={t('ad.photo', { position: index + 1, total: photos.length })}
                className="aspect-[4/3]"
              />
            )}
          </View>
        ))}
      </ScrollView>
      {currentIndex > 0 && (
        <View className="absolute left-2 opacity-80">
          <IconButton
            variant="floating"
            icon="chevron-back"
            label={t('ad.previousPhoto')}
            onPress={() => scrollToIndex(currentIndex - 1)}
          />
        </View>
      )}
      {currentIndex < photos.length - 1 && (
        <View className="absolute right-2 opacity-80">
          <IconButton
            variant="floating"
            icon="chevron-forward"
            label={t('ad.nextPhoto')}
            onPress={() => scrollToIndex(currentIndex + 1)}
          />
        </View>
      )}
      {photos.length > 1 && (
        <View className="absolute bottom-2 right-2 rounded-full bg-foreground px-2.5 py-1">
          <AppText
            variant="badge"
            color="background"
          >{`${currentIndex + 1}/${photos.length}`}</AppText>
        </View>
      )}
    </View>
  );
}
