import { useState } from 'react';
import { LinkRow } from '../../ui/content/LinkRow';
import { Dialog } from '../../ui/overlays/Dialog';

/** A row that opens its children in a sheet. What is chosen there holds at once. */
export function SheetRow({ sheet, children, ...row }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <LinkRow
        {...row}
        label={row.title}
        accessibilityHint={row.detail}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={row.title} cancelLabel="Done" {...sheet} onClose={() => setOpen(false)}>
          {children}
        </Dialog>
      )}
    </>
  );
}
