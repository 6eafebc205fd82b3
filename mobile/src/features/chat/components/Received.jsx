import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { colors, sizes } from '../../../theme/tokens';
import { Bubble } from './Bubble';

/** Someone else's message, with the way to report it or block them while it has any text. */
export function Received({ message, sender, time, onMore }) {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <Bubble sender={sender} text={message.text} status={time} />
      {message.text !== null && (
        <Tappable
          label={t('chat.more', { name: message.senderName, time })}
          onPress={() => onMore(message)}
          style={styles.more}
        >
          <Icon name="dots-vertical" size={sizes.icon.sm} color={colors.muted} />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  more: { alignItems: 'center', justifyContent: 'center' },
});
