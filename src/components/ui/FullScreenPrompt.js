import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useBackHandler } from '../hooks/useBackHandler.js';
import { useModalRegistration } from '../hooks/useModalRegistration.js';

/**
 * The frame of a prompt in PromptHost. Android's back button and VoiceOver's escape gesture call
 * `onClose`. `children` are outside the navigator, so they open a screen with `openScreen`.
 */
export function FullScreenPrompt({ announcement, onClose, style, children }) {
  useAnnouncement(announcement);
  useBackHandler(onClose);
  useModalRegistration();
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <View
      testID="fullScreenPrompt"
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, style]}>
      {children}
    </View>
  );
}
