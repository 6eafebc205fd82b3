import { useTranslation } from 'react-i18next';
import { MAX_LENGTH, MAX_WANTED_PLAYERS } from '#rules/limits.js';
import { REQUIRED, whole } from '#rules/schemas/fields.js';
import { wantedSchema } from '#rules/schemas/wanted.js';
import { isWeekly } from '#rules/series.js';
import { sideOf } from '#rules/sides.js';
import { shortfallOf } from '#rules/wanted.js';
import { Button } from '../../../components/Button';
import { Failure } from '../../../components/Failure';
import { CameIn } from '../../../components/form/CameIn';
import { FormText } from '../../../components/form/FormText';
import { useCloseGuard } from '../../../components/form/useDiscardGuard';
import { useWriteForm } from '../../../components/form/useWriteForm';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { KIND_ICONS } from './looks';
import { useOpenPostsOf, useSetWanted } from './queries';

const noteOnly = wantedSchema.pick(['note']);
const SCHEMAS = {
  opponent: noteOnly,
  players: noteOnly.shape({ players: whole(1, MAX_WANTED_PLAYERS).required(REQUIRED) }),
};

const shortBy = (match, teamId) => shortfallOf(match.sport, sideOf(match, teamId).yesCount);

/** Makes or changes a side's post. A new one, or one `forShortfall`, starts from how short the side is. */
function PostSheet({ kind, forShortfall, match, squad: { teamId }, onClose }) {
  const { t } = useTranslation();
  const post = useOpenPostsOf(match.id, teamId).find((each) => each.kind === kind);
  const current = { players: String(post?.players ?? ''), note: post?.note ?? '' };
  const players = post && !forShortfall ? current.players : String(shortBy(match, teamId) || 1);
  const form = useWriteForm({
    schema: SCHEMAS[kind],
    current,
    defaultValues: { ...current, players },
    write: useSetWanted(match.id),
    prepare: (values) => ({ teamId, note: values.note, [kind]: values[kind] ?? true }),
    onSaved: onClose,
  });
  const close = useCloseGuard(form.formState.isDirty, onClose, form);
  return (
    <Sheet visible title={t(`wanted.ask.${kind}`)} onClose={close}>
      {kind === 'players' && (
        <FormText
          form={form}
          name="players"
          icon="account-group-outline"
          label={t('wanted.ask.howMany')}
          inputMode="numeric"
        />
      )}
      <FormText
        form={form}
        name="note"
        label={t('wanted.note')}
        placeholder={t(`wanted.ask.${kind}Example`)}
        max={MAX_LENGTH.note}
        multiline
        optional
      />
      {isWeekly(match) && <Text>{t('wanted.ask.thisWeek', { startAt: match.startAt })}</Text>}
      <Text variant="caption" color="secondary">
        {t(`wanted.ask.${kind}Shown`)}
      </Text>
      <CameIn form={form} />
      <Failure error={form.failure} onRetry={form.submit} />
      <Button
        write
        title={t(post ? 'wanted.ask.save' : 'wanted.ask.post')}
        busy={form.busy}
        onPress={form.submit}
      />
    </Sheet>
  );
}

const OpponentPostSheet = (props) => <PostSheet kind="opponent" {...props} />;
const PlayersPostSheet = (props) => <PostSheet kind="players" {...props} />;
const ShortfallSheet = (props) => <PostSheet kind="players" forShortfall {...props} />;

/** For `useEditSheet`, by the kind of post. */
export const POST_SHEETS = { opponent: OpponentPostSheet, players: PlayersPostSheet };

/** A `Button`'s props that ask for as many players as a side is short, or null if it has enough. */
export function shortfallAction(t, match, teamId, onOpen) {
  const count = shortBy(match, teamId);
  if (count === 0) return null;
  return {
    write: true,
    icon: KIND_ICONS.players,
    title: t('wanted.ask.shortfall', { count }),
    onPress: () => onOpen(ShortfallSheet, teamId),
  };
}
