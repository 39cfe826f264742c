import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Brand } from '../../components/account/Brand';
import { Disclaimer } from '../../components/account/Disclaimer';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/EmptyState';
import { FailureNotice } from '../../components/Notice';
import { Footer, FormBody, Screen } from '../../components/Screen';
import { queries } from '../../store/queries';
import { acceptDisclaimer, signOut } from '../../store/session';

/** For someone who signed in without having accepted the disclaimer. */
export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation();
  const server = useQuery(queries.serverInfo);
  const acceptance = useMutation({ mutationFn: acceptDisclaimer });
  return (
    <Screen plain offlineMessage={t('failure.offline')}>
      <FormBody>
        <Brand message={t('disclaimer.beforeYouStart')} />
        <Loaded query={server}>
          {() => (
            <Card>
              <Disclaimer />
            </Card>
          )}
        </Loaded>
      </FormBody>
      <Footer>
        <FailureNotice error={acceptance.error} />
        <Button
          label={t('disclaimer.continue')}
          disabled={!server.data}
          busy={acceptance.isPending}
          onPress={() => acceptance.mutate()}
        />
        <Button kind="link" label={t('settings.signOut')} onPress={() => void signOut()} />
      </Footer>
    </Screen>
  );
}
