import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { GeneratedTextLinks } from '@/components/coach/GeneratedTextLinks';
import { HexagramText } from '@/components/text/HexagramText';
import { HeaderButton, ScrollScreen } from '@/components/ui';
import { getHexagram } from '@/domain/hexagrams';
import type { Reading } from '@/domain/reading';
import { spacing } from '@/theme';
import { ChangingLines } from './ChangingLines';
import { DeleteReadingButton } from './DeleteReadingButton';
import { FigurePair } from './FigurePair';
import { NotesFields } from './NotesFields';
import { ReadingHeading } from './ReadingHeading';
import { ReadingMenu } from './ReadingMenu';
import { RelatedReadings } from './RelatedReadings';
import { ReviewDateRow } from './ReviewDateRow';
import { useOpenReading } from './useOpenReading';

export function ReadingDetail({ reading }: { reading: Reading }): ReactElement {
  const editor = useOpenReading(reading);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const notesInputRef = useRef<TextInput>(null);
  const notesOffsetRef = useRef(0);

  function focusNotes(): void {
    scrollRef.current?.scrollTo({ y: notesOffsetRef.current, animated: false });
    notesInputRef.current?.focus();
  }

  return (
    <ScrollScreen
      leadingButton="back"
      scrollRef={scrollRef}
      actions={
        <>
          <HeaderButton icon="note" label="Write" onPress={focusNotes} />
          <ReadingMenu readingId={reading.id} />
        </>
      }
    >
      <ReadingHeading reading={reading} />
      <FigurePair lines={reading.lines} />
      <HexagramText hexagram={getHexagram(reading.primaryNumber)} />
      <ChangingLines cast={reading} />
      {reading.resultingNumber !== null && <HexagramText hexagram={getHexagram(reading.resultingNumber)} />}
      <GeneratedTextLinks reading={reading} />
      <View
        style={styles.notes}
        onLayout={(event) => {
          notesOffsetRef.current = event.nativeEvent.layout.y;
        }}
      >
        <NotesFields editor={editor} inputRef={notesInputRef} />
      </View>
      <ReviewDateRow reading={reading} />
      <RelatedReadings reading={reading} />
      <DeleteReadingButton readingId={reading.id} editor={editor} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ notes: { gap: spacing.lg } });
