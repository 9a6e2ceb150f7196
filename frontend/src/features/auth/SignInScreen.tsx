import { AccountName, CodeProof } from '@contact-center/contract/auth';
import type { PasskeyChallenge, SetupState, SignedIn } from '@contact-center/contract/auth';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { api } from '@/api/client';
import { showError } from '@/api/errors';
import { useAction, useRecord } from '@/api/queries';
import { beginSession, useSession } from '@/api/session';
import { Button } from '@/components/Button';
import { Submit, TextField } from '@/components/form/Fields';
import { Input } from '@/components/form/Inputs';
import { useForm } from '@/components/form/useForm';
import { Row } from '@/components/Layout';
import { Loading, Notice } from '@/components/States';
import { passkeysWork, provePasskey } from '@/platform/passkeys';
import { AuthCard } from './AuthCard';
import { useT } from './i18n';

const signInWith = async (path: string, proof: object) =>
  beginSession(await api.post<SignedIn>(path, proof));

export function SignInScreen() {
  const { link } = useLocalSearchParams<{ link?: string }>();
  const isSignedIn = useSession(({ token }) => Boolean(token));
  const [account, setAccount] = useState<AccountName>();
  const [isCodeSent, setCodeSent] = useState(false);
  useEffect(() => {
    if (!link) return;
    void signInWith('/auth/link', { linkToken: link })
      .catch(showError)
      .finally(() => router.setParams({ link: undefined }));
  }, [link]);

  if (link) return <Loading />;
  if (isSignedIn) return <Redirect href="/inbox" />;
  if (account && isCodeSent)
    return <CodeStep account={account} onBack={() => setCodeSent(false)} />;
  const onSent = (name: AccountName) => {
    setAccount(name);
    setCodeSent(true);
  };
  return <AccountStep account={account} onSent={onSent} />;
}

function AccountStep({
  account,
  onSent,
}: {
  account?: AccountName;
  onSent: (account: AccountName) => void;
}) {
  const t = useT();
  const needsSetup = useRecord<SetupState>('/setup', undefined, { cache: false }).data?.needed;
  const form = useForm(AccountName, { ...account }, async (name) => {
    await api.post('/auth/code', name);
    onSent(name);
  });
  const passkey = useAction(async () => {
    const { challengeId, options } = await api.post<PasskeyChallenge>('/auth/passkey/options');
    const credential = await provePasskey(options);
    if (credential) await signInWith('/auth/passkey/verify', { challengeId, credential });
    else showError(t('passkeyFailed'));
  });
  return (
    <AuthCard title={t('signIn')} hint={t('signInHint')}>
      {needsSetup && <Notice text={t('needsSetup')} />}
      {Platform.OS !== 'web' && <ServerAddress />}
      <TextField form={form} name="companyCode" label={t('companyCode')} kind="literal" />
      <TextField form={form} name="email" label={t('email')} kind="email" />
      <Submit form={form} label={t('sendCode')} />
      {passkeysWork() && (
        <Button label={t('usePasskey')} icon={KeyRound} busy={passkey.busy} onPress={passkey.run} />
      )}
    </AuthCard>
  );
}

function ServerAddress() {
  const t = useT();
  const [typed, setTyped] = useState(useSession.getState().serverUrl);
  const type = (text: string) => {
    setTyped(text);
    const address = text.trim().replace(/\/+$/, '');
    useSession.setState({ serverUrl: address.includes('://') ? address : `https://${address}` });
  };
  return <Input label={t('server')} kind="url" value={typed} onChangeText={type} />;
}

function CodeStep({ account, onBack }: { account: AccountName; onBack: () => void }) {
  const t = useT();
  const form = useForm(CodeProof, { ...account }, (proof) =>
    signInWith('/auth/code/verify', proof),
  );
  const resend = useAction(() => api.post('/auth/code', account), { done: t('resent') });
  return (
    <AuthCard title={t('signIn')} hint={t('codeSent', { email: account.email })}>
      <TextField
        form={form}
        name="code"
        label={t('code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Submit form={form} label={t('signIn')} />
      <Row justify="space-between">
        <Button kind="plain" label={t('otherAccount')} onPress={onBack} />
        <Button kind="plain" label={t('resend')} busy={resend.busy} onPress={resend.run} />
      </Row>
    </AuthCard>
  );
}
