import { LIMITS, textLength } from '@bedside/contract/limits';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import {
  inputText,
  layout,
  size,
  space,
  themedStyles,
  useNarrow,
  useTheme,
} from '../../constants/theme';
import { keepDraft, readDrafts, useDraft } from '../../store/drafts';
import { ask } from '../../store/outbox';
import { questionSchema } from '../../utils/validation';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { IconButton } from '../Touchable';
import { QuestionInput } from './QuestionInput';
import { RoundButton } from './RoundButton';
import { useDictation } from './useDictation';

const WARN_AT = { charactersLeft: 100, turnsLeft: 10 };
const LONGEST_NAME_IN_PLACEHOLDER = 12;

interface Props {
  attemptId: string;
  name: string;
  turnsLeft: number;
}

export function Composer({ attemptId, name, turnsLeft }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const narrow = useNarrow();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const { text = '', viaVoice = false } = useDraft(attemptId, 'question') ?? {};
  const voice = useDictation((words) =>
    keepDraft(attemptId, { question: { text: words, viaVoice: true } }),
  );
  const listening = voice.heard !== null;
  const charactersLeft = LIMITS.messageLength - textLength(text);

  function send(): void {
    // Read afresh, so that a second press before the next render finds nothing to send.
    const { question } = readDrafts(attemptId);
    if (!question || !questionSchema.isValidSync(question.text)) return;
    keepDraft(attemptId, { question: undefined });
    voice.dismissProblem();
    ask(attemptId, question.text.trim(), question.viaVoice);
    input.current?.focus();
  }

  if (turnsLeft <= 0)
    return (
      <Notice
        tone="warning"
        message={t('consultation.noTurnsLeft', { count: LIMITS.turnsPerAttempt })}
      />
    );
  return (
    <>
      {voice.problem && (
        <Notice icon="mic" message={t(`voice.${voice.problem}`)}>
          <IconButton
            icon="x"
            label={t('common.close')}
            color="secondary"
            iconSize={16}
            onPress={voice.dismissProblem}
          />
        </Notice>
      )}
      {turnsLeft <= WARN_AT.turnsLeft && (
        <Notice tone="warning" message={t('consultation.turnsLeft', { count: turnsLeft })} />
      )}
      {charactersLeft <= WARN_AT.charactersLeft && (
        <Text
          role="status"
          variant="small"
          weight="500"
          align="right"
          color={charactersLeft < 0 ? 'error' : 'warning'}
        >
          {charactersLeft < 0
            ? t('consultation.tooLong', { count: -charactersLeft, limit: LIMITS.messageLength })
            : t('consultation.charactersLeft', { count: charactersLeft })}
        </Text>
      )}
      <View style={[styles.bar, (focused || listening) && styles.active]}>
        {listening && (
          <View role="status" style={[layout.fill, layout.row, styles.live]}>
            <Icon name="audioLines" size={24} color="accent" />
            <View style={layout.fill}>
              <Text>{voice.heard || t('voice.speakNow')}</Text>
              <Text variant="small" color="secondary">
                {t('voice.listening')}
              </Text>
            </View>
          </View>
        )}
        <QuestionInput
          ref={input}
          aria-label={t('consultation.field')}
          placeholder={
            narrow || name.length > LONGEST_NAME_IN_PLACEHOLDER
              ? t('consultation.placeholderShort')
              : t('consultation.placeholder', { name })
          }
          placeholderTextColor={colors.secondary}
          value={text}
          onChangeText={(typed) =>
            keepDraft(attemptId, { question: { text: typed, viaVoice: viaVoice && typed !== '' } })
          }
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onSend={send}
          style={[styles.input, listening && styles.hidden]}
        />
        {text.trim() === '' ? (
          <RoundButton
            key="mic"
            icon="mic"
            label={t('voice.hold')}
            halo={listening}
            onPressIn={voice.hold}
            onPressOut={voice.release}
            // Without a handler, a browser ignores a quick tap, which should get its explanation.
            onPress={() => undefined}
          />
        ) : (
          <RoundButton
            key="send"
            icon="arrowUp"
            label={t('consultation.send')}
            disabled={charactersLeft < 0}
            onPress={send}
          />
        )}
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    padding: 5,
    paddingLeft: space.lg,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  active: { borderColor: colors.brand },
  input: {
    ...inputText,
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    maxHeight: 120,
    paddingTop: 11,
    paddingBottom: 11,
    lineHeight: 22,
    color: colors.text,
  },
  hidden: { display: 'none' },
  live: { minHeight: size.target },
}));
