import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {BackHeader, IconButton, Screen} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {createStyleHook} from '../../../theme';
import {ZoomablePhoto} from '../components/ZoomablePhoto';

export function PhotoViewerScreen({route}: ScreenProps<'PhotoViewer'>) {
  const {urls, initialIndex} = route.params;
  const {t} = useTranslation();
  const styles = useStyles();
  const listRef = useRef<FlatList<string>>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [pageSize, setPageSize] = useState({width: 0, height: 0});
  const {width} = pageSize;

  const getTitle = (index: number) =>
    t('photos.viewerTitle', {current: index + 1, total: urls.length});
  const showPhoto = (index: number) => listRef.current?.scrollToIndex({index});

  const pageButtons = urls.length > 1 && (
    <>
      <IconButton
        variant="header"
        icon="chevron-back"
        label={t('photos.previous')}
        isDisabled={currentIndex <= 0}
        onPress={() => showPhoto(currentIndex - 1)}
      />
      <IconButton
        variant="header"
        icon="chevron-forward"
        label={t('photos.next')}
        isDisabled={currentIndex >= urls.length - 1}
        onPress={() => showPhoto(currentIndex + 1)}
      />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      contentStyle={styles.content}
      header={
        <BackHeader
          variant="brand"
          backAction="close"
          title={getTitle(currentIndex)}
          accessory={pageButtons}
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
            data={urls}
            initialScrollIndex={initialIndex}
            getItemLayout={(_urls, index) => ({
              index,
              length: width,
              offset: width * index,
            })}
            onScroll={({nativeEvent}) =>
              setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
            }
            renderItem={({item, index}) => (
              <ZoomablePhoto
                url={item}
                label={getTitle(index)}
                size={pageSize}
              />
            )}
          />
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    content: {backgroundColor: colors.header},
    pages: {flex: 1},
  }),
);
