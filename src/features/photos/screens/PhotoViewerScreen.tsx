import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {BackHeader, Screen} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {createStyleHook} from '../../../theme';
import {PhotoPagerBar} from '../components/PhotoPagerBar';
import {ZoomablePhoto} from '../components/ZoomablePhoto';
import type {CaptionedPhoto} from '../photos.types';

export function PhotoViewerScreen({route}: ScreenProps<'PhotoViewer'>) {
  const {photos, initialIndex} = route.params;
  const {t} = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<CaptionedPhoto>>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [pageSize, setPageSize] = useState({width: 0, height: 0});
  const {width} = pageSize;

  const getTitle = (index: number) =>
    t('photos.viewerTitle', {current: index + 1, total: photos.length});

  return (
    <Screen
      isScrollable={false}
      contentStyle={styles.content}
      header={
        <BackHeader
          variant="brand"
          backAction="close"
          title={getTitle(currentIndex)}
        />
      }>
      <View
        style={styles.pages}
        onLayout={event => setPageSize(event.nativeEvent.layout)}>
        {width > 0 && (
          <FlatList
            ref={listRef}
            horizontal
            pagingEnabled
            bounces={false}
            showsHorizontalScrollIndicator={false}
            data={photos}
            initialScrollIndex={initialIndex}
            getItemLayout={(_photos, index) => ({
              index,
              length: width,
              offset: width * index,
            })}
            onScroll={({nativeEvent}) =>
              setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
            }
            renderItem={({item, index}) => (
              <ZoomablePhoto
                url={item.url}
                label={getTitle(index)}
                size={pageSize}
              />
            )}
          />
        )}
      </View>
      <PhotoPagerBar
        photos={photos}
        index={currentIndex}
        onChange={index =>
          listRef.current?.scrollToIndex({index, animated: !isMotionReduced})
        }
      />
    </Screen>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    content: {backgroundColor: colors.header},
    pages: {flex: 1},
  }),
);
