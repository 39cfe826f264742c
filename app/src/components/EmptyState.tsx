import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { layout, space, useTheme, type Tone } from '../constants/theme';
import { toFailure } from '../services/failure';
import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, message, tone, action }: Props): ReactElement {
  return (
    <View style={[layout.centre, styles.state]}>
      <IconTile name={icon} tone={tone} size={80} round />
      <View style={layout.tightStack}>
        <Text variant="header" align="center" heading={2}>
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button kind="tinted" compact {...action} />}
    </View>
  );
}

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[layout.centre, styles.state]}>
      <ActivityIndicator aria-label={t('common.loading')} color={useTheme().colors.accent} />
    </View>
  );
}

interface QueryStatus {
  error: unknown;
  isPaused: boolean;
  isFetching: boolean;
  refetch(): unknown;
}

/** What stands in for a reply that has not arrived: offline, failed or loading. */
export function Unloaded({ query }: { query: QueryStatus }): ReactElement {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloudOff"
        tone="secondary"
        title={t('offline.title')}
        message={t('offline.notSaved')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon="circleAlert"
        tone="error"
        title={t('common.loadFailed')}
        message={toFailure(query.error).message}
        action={{ label: t('common.retry'), onPress: () => query.refetch() }}
      />
    );
  }
  return <Spinner />;
}

interface LoadedProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  children(data: Data): ReactNode;
}

export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  return query.data === undefined ? <Unloaded query={query} /> : children(query.data);
}

const styles = StyleSheet.create({ state: { flexGrow: 1, padding: space.xxl, gap: space.lg } });
