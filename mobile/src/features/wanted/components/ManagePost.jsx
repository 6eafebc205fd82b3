import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/Confirm';
import { Failure } from '../../../components/Failure';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { useSetWanted } from '../../matches/wanted/queries';
import { OfferCard } from './OfferCard';

const NOT_WANTED = { opponent: false, players: 0 };

/** For a post's leaders: change it, take it down, and answer its offers with `write`. */
export function ManagePost({ post, write, onEdit }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const removal = useSetWanted(post.matchId);
  const { kind, teamId, offers } = post;

  async function takeDown() {
    const agreed = await confirm({
      title: t('wanted.takeDownTitle'),
      message: t('wanted.takeDownMessage'),
      confirmTitle: t('wanted.takeDown'),
      danger: true,
    });
    if (agreed) removal.mutate({ teamId, [kind]: NOT_WANTED[kind] });
  }

  const button = { write: true, compact: true, variant: 'neutral', style: styles.button };
  return (
    <>
      <View style={styles.buttons}>
        <Button {...button} title={t('wanted.edit')} disabled={!onEdit} onPress={onEdit} />
        <Button
          {...button}
          title={t('wanted.takeDown')}
          busy={removal.isPending}
          onPress={takeDown}
        />
      </View>
      <Failure error={removal.error} onRetry={removal.retry} />
      <Section title={t('wanted.offers')} count={offers.length}>
        {offers.length === 0 && <Text color="secondary">{t('wanted.noOffers')}</Text>}
        {offers.map((offer) => (
          <OfferCard key={offer.id} offer={offer} kind={kind} write={write} />
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
