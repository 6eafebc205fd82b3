import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { messageSchema } from '#rules/schemas/chat.js';
import { parse } from '#rules/schemas/parse.js';
import { problemText } from '../../../api/errors';
import { useConnected } from '../../../api/socket';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { sizes, space, type } from '../../../theme/tokens';
import { useDraft } from '../drafts';

const MOST_LINES = 5;

export function Composer({ conversationId, disabled, onSend }) {
  const { t } = useTranslation();
  const connected = useConnected();
  const { fontScale } = useWindowDimensions();
  const [text, setText] = useDraft(conversationId);
  const [contentHeight, setContentHeight] = useState(0);
  if (text === undefined) return null;

  const { value, problems } = parse(messageSchema, { conversationId, text });
  const problem = problems?.text?.code !== 'required' && problems?.text;
  const heightOf = (lines) => lines * type.input.lineHeight * fontScale + 2 * space.md;
  const limits = { minHeight: heightOf(1), maxHeight: heightOf(MOST_LINES) };
  // A phone's box grows by itself, and iOS stops measuring one that is given a height.
  const measured = Platform.OS === 'web' && {
    onContentSizeChange: ({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height),
    inputStyle: [styles.input, limits, { height: text ? contentHeight : 0 }],
  };
  return (
    <>
      {problem || !connected ? (
        <Text role="status" variant="caption" color={problem ? 'error' : 'warning'}>
          {problem ? problemText(problem) : t('chat.disconnected')}
        </Text>
      ) : null}
      <View style={styles.bar}>
        <TextField
          hideLabel
          multiline
          label={t('chat.message')}
          placeholder={t('chat.message')}
          value={text}
          onChangeText={setText}
          style={styles.field}
          inputStyle={[styles.input, limits]}
          {...measured}
        />
        <IconButton
          accent
          icon="send"
          label={t('chat.send')}
          disabled={disabled || !connected || !value}
          onPress={() => onSend(value.text)}
          style={styles.send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: { flex: 1 },
  input: { lineHeight: type.input.lineHeight },
  send: { marginBottom: (sizes.field - sizes.target) / 2 },
});
