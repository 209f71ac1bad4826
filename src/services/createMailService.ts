import Constants from 'expo-constants';
import * as Linking from 'expo-linking';

import type { MailDraft, MailService } from './Services';

function getContactAddress(): string {
  const address: unknown = Constants.expoConfig?.extra?.contactAddress;
  if (typeof address !== 'string') throw new Error('expo.extra.contactAddress is missing from app.json');
  return address;
}

/** Follows RFC 6068: a line break is CRLF, and a space is `%20`, never `+`. */
function createMailtoUrl(address: string, { subject, body }: MailDraft): string {
  const recipient = address.split('@').map(encodeURIComponent).join('@');
  const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}

export function createMailService(): MailService {
  return {
    async openDraft(draft) {
      const url = createMailtoUrl(getContactAddress(), draft);
      try {
        if (!(await Linking.canOpenURL(url))) return false;
        await Linking.openURL(url);
        return true;
      } catch {
        return false;
      }
    },
  };
}
