import type { Exam, Message, TakenHint } from '@bedside/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, radius, space, TINTS, useTheme, type Tone } from '../../constants/theme';
import { dotted } from '../../utils/format';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { BubbleNote, LearnerBubble, PatientBubble } from './Bubble';

interface MarkerProps {
  icon: IconName;
  tone: Tone;
  label: string;
  text: string;
  /** Set under the reply that it belongs to. */
  underReply?: boolean;
}

function Marker({ icon, tone, label, text, underReply }: MarkerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      style={[
        styles.marker,
        underReply ? styles.underReply : styles.wide,
        { backgroundColor: colors[TINTS[tone]] },
      ]}
    >
      <Icon name={icon} color={tone} />
      <View style={layout.shrink}>
        <Text variant="label" color={tone}>
          {label}
        </Text>
        <Text variant={underReply ? 'caption' : 'body'} weight={underReply ? '600' : '400'}>
          {text}
        </Text>
      </View>
    </View>
  );
}

interface MessageProps {
  message: Message;
  speaker: string;
  /** Absent in a replay, where nothing can be examined. */
  onExamine?: () => void;
}

export const MessageMoment = memo(function MessageMoment({
  message,
  speaker,
  onExamine,
}: MessageProps): ReactElement {
  const { t } = useTranslation();
  if (message.role === 'learner') {
    return (
      <LearnerBubble text={message.text}>
        {message.viaVoice && <BubbleNote icon="mic" label={t('consultation.spoken')} />}
      </LearnerBubble>
    );
  }
  return (
    <View>
      <PatientBubble speaker={speaker}>
        <Text selectable>{message.text}</Text>
      </PatientBubble>
      {message.findings.map(({ id, label }) => (
        <Marker
          key={id}
          underReply
          icon="circleCheck"
          tone="accent"
          label={t('consultation.finding')}
          text={label}
        />
      ))}
      {message.invitesExamination && onExamine && (
        <Button
          compact
          kind="tinted"
          icon="stethoscope"
          label={t('consultation.examineNow')}
          onPress={onExamine}
          style={styles.underReply}
        />
      )}
    </View>
  );
});

export function ExamMoment({ exam }: { exam: Exam }): ReactElement {
  const { t } = useTranslation();
  return (
    <Marker
      icon="stethoscope"
      tone="secondary"
      label={dotted(t('consultation.examination'), exam.name)}
      text={exam.text}
    />
  );
}

export function HintMoment({ hint }: { hint: TakenHint }): ReactElement {
  const { t } = useTranslation();
  return (
    <Marker
      icon="lightbulb"
      tone="warning"
      label={dotted(t('hints.button'), hint.name, t('hints.cost', { count: hint.cost }))}
      text={hint.text}
    />
  );
}

const styles = StyleSheet.create({
  marker: {
    flexDirection: 'row',
    gap: 10,
    paddingVertical: space.sm,
    paddingLeft: 10,
    paddingRight: 14,
    borderRadius: radius.card,
  },
  underReply: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    maxWidth: '82%',
    marginTop: space.sm,
    marginLeft: 40,
  },
  wide: { marginTop: space.md, paddingVertical: space.md, paddingLeft: space.md },
});
