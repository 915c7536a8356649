import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '@constants/theme/metrics';
import {useContentPadding} from '@hooks/useContentPadding';

/** A scrolling page body that spaces its children evenly. */
export const PageScroll = ({children}: PropsWithChildren) => (
  <ScrollView
    testID="page-body"
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.content, useContentPadding()]}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({content: {gap: SPACING.md}});
