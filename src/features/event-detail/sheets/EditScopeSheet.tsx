import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WriteScope } from '@/domain/events/eventChanges';
import type { EventDetails } from '@/services/calendar/CalendarStore';
import { LinkRow } from '@/shared/components/LinkRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { Sheet } from '@/shared/components/Sheet';
import { SheetBody } from '@/shared/components/SheetBody';

import { hasScopeChoice, SCOPES } from './scopes';
import { SystemAppPrompt } from './SystemAppPrompt';

type Props = { details: EventDetails; onSelect(scope: WriteScope): void; onClose(): void };

/** Comes before the editor, so that an edit that needs the system's app is handed over before any typing. */
export function EditScopeSheet({ details: { event, editSupport }, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const [isHandingOff, setHandingOff] = useState(!hasScopeChoice(editSupport));

  return (
    <Sheet title={t(isHandingOff ? 'detail.systemApp.title' : 'detail.scopes.title')} onClose={onClose}>
      <SheetBody>
        {isHandingOff ? (
          <SystemAppPrompt event={event} onDone={onClose} />
        ) : (
          <RowGroup>
            {SCOPES.map((scope) => {
              const needsSystemApp = editSupport[scope] === 'systemApp';
              return (
                <LinkRow
                  key={scope}
                  testID={`scope-${scope}`}
                  label={t(`detail.scopes.${scope}`)}
                  caption={needsSystemApp ? t('detail.systemApp.scopeCaption') : undefined}
                  onPress={() => (needsSystemApp ? setHandingOff(true) : onSelect(scope))}
                />
              );
            })}
          </RowGroup>
        )}
      </SheetBody>
    </Sheet>
  );
}
