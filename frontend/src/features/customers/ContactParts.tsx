/** What the screens of customers and of leads share. */
import type { Contact, ContactDetails } from '@contact-center/contract/customers';
import type { PropsWithChildren, ReactNode } from 'react';
import { Children } from 'react';
import { View } from 'react-native';
import { asOptions, useEmployees } from '@/api/directory';
import { Avatar } from '@/components/Avatar';
import { Chip } from '@/components/Chip';
import { ListField, SelectField, TextField } from '@/components/form/Fields';
import type { Form } from '@/components/form/useForm';
import { Card, Fact, Row } from '@/components/Layout';
import { RowCard } from '@/components/RowCard';
import { formatDate } from '@/i18n/time';
import { space } from '@/theme';
import { useT } from './i18n';

export const contactLine = ({ company, email, phone }: Contact) =>
  [company, email, phone].filter(Boolean).join(' · ');

export function contactDefaults(contact?: Contact) {
  const { name = '', phone, email, company, tags = [], ownerId } = contact ?? {};
  return { name, phone, email, company, tags, ownerId };
}

function Tags({ tags }: { tags: string[] }) {
  return (
    <Row wrap gap="xs" style={{ maxWidth: '100%' }}>
      {tags.map((tag) => (
        <Chip key={tag} label={tag} />
      ))}
    </Row>
  );
}

interface ContactRowProps {
  contact: Contact;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ContactRow({ contact, ...card }: ContactRowProps) {
  return (
    <RowCard
      {...card}
      testID="contact-row"
      title={contact.name}
      subtitle={contactLine(contact)}
      leading={<Avatar name={contact.name} />}
    >
      {contact.tags.length > 0 && <Tags tags={contact.tags.slice(0, 5)} />}
    </RowCard>
  );
}

/** Children are further `Fact`s. */
export function ContactFacts({ contact, children }: PropsWithChildren<{ contact: Contact }>) {
  const t = useT();
  const owner = useEmployees().find(({ id }) => id === contact.ownerId);
  const facts = [
    <Fact key="phone" label={t('phone')}>
      {contact.phone}
    </Fact>,
    <Fact key="email" label={t('email')}>
      {contact.email}
    </Fact>,
    <Fact key="company" label={t('company')}>
      {contact.company}
    </Fact>,
    ...Children.toArray(children),
    <Fact key="tags" label={t('tags')}>
      {contact.tags.length > 0 ? <Tags tags={contact.tags} /> : null}
    </Fact>,
    <Fact key="owner" label={t('owner')}>
      {owner?.name}
    </Fact>,
    <Fact key="added" label={t('added')}>
      {formatDate(contact.createdAt)}
    </Fact>,
  ];
  return (
    <Card>
      <Row wrap gap="none" align="flex-start" style={{ rowGap: space.lg }}>
        {facts.map((fact, index) => (
          <View key={index} style={{ width: '33.3%', minWidth: 160, paddingRight: space.sm }}>
            {fact}
          </View>
        ))}
      </Row>
    </Card>
  );
}

type ContactValues = ContactDetails & { name: string };

interface ContactFieldsProps<Values extends ContactValues> {
  form: Form<Values>;
  phoneHint?: string;
}

export function ContactFields<Values extends ContactValues>(props: ContactFieldsProps<Values>) {
  const t = useT();
  const form = props.form as unknown as Form<ContactValues>;
  const ownerId = form.watch('ownerId');
  const owners = useEmployees().filter(({ id, active }) => active || id === ownerId);
  return (
    <>
      <TextField form={form} name="name" label={t('name')} />
      <TextField form={form} name="phone" kind="phone" label={t('phone')} hint={props.phoneHint} />
      <TextField form={form} name="email" kind="email" autoComplete="off" label={t('email')} />
      <TextField form={form} name="company" label={t('company')} />
      <ListField form={form} name="tags" label={t('tags')} />
      <SelectField form={form} name="ownerId" label={t('owner')} options={asOptions(owners)} />
    </>
  );
}
