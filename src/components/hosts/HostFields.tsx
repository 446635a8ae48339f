import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Host } from '../../model/host';
import type { HostForm } from '../../model/hostForm';
import { space } from '../../theme/tokens';
import type { FieldProps } from '../ui/Field';
import { FormField } from '../ui/FormField';
import { Section } from '../ui/Section';
import { type Option, Segments } from '../ui/Segments';

const AUTH_TYPES: Option<Host['authType']>[] = [
  { value: 'password', label: 'Password' },
  { value: 'key', label: 'Key' },
];

interface Props {
  form: UseFormReturn<HostForm>;
  /** The kind of secret already stored, if any. */
  kept: Host['authType'] | null;
  onAddressSettled: () => void;
}

export function HostFields({ form, kept, onAddressSettled }: Props): ReactNode {
  const { control } = form;
  const auth = useController({ control, name: 'authType' }).field;
  const keeping =
    kept === auth.value ? 'Saved. Leave blank to keep it' : undefined;
  const then = (next: keyof HostForm): Partial<FieldProps> => ({
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(next),
  });

  return (
    <>
      <FormField
        {...then('address')}
        control={control}
        name="name"
        label="Name"
        placeholder="homelab"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        {...then('username')}
        control={control}
        name="address"
        label="Address"
        kind="code"
        placeholder="Hostname, IP or user@host:port"
        onSettled={onAddressSettled}
      />
      <View style={styles.pair}>
        <FormField
          {...then(auth.value === 'key' ? 'privateKey' : 'password')}
          control={control}
          name="username"
          label="Username"
          kind="code"
          style={styles.username}
        />
        <FormField
          control={control}
          name="port"
          label="Port"
          kind="number"
          style={styles.port}
        />
      </View>
      <Section title="Log in with">
        <Segments
          label="Log in with"
          role="radio"
          options={AUTH_TYPES}
          value={auth.value}
          onChange={auth.onChange}
        />
      </Section>
      {auth.value === 'password' ? (
        <FormField
          control={control}
          name="password"
          label="Password"
          kind="secret"
          placeholder={keeping}
          hint="Kept in this device’s secure store, and nowhere else."
        />
      ) : (
        <>
          <FormField
            control={control}
            name="privateKey"
            label="Private key"
            kind="code"
            multiline
            placeholder={keeping ?? 'Paste the whole key file'}
            hint="RSA or Ed25519. Kept in this device’s secure store."
          />
          <FormField
            control={control}
            name="passphrase"
            label="Passphrase"
            kind="secret"
            placeholder="Only if the pasted key has one"
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  username: { flex: 2 },
  port: { flex: 1 },
});
