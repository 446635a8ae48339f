import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useRef,
} from 'react';

interface SystemDialogProps {
  label: string;
  className: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Shows in the browser's top layer, above whatever the app has open. */
export function SystemDialog({
  label,
  className,
  onDismiss,
  children,
}: SystemDialogProps): ReactElement {
  const ref = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = ref.current;
    // The app's sheets listen on the document, and would take Escape as theirs.
    const keepEscape = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') event.stopPropagation();
    };
    window.addEventListener('keydown', keepEscape, true);
    dialog?.showModal();
    return () => {
      window.removeEventListener('keydown', keepEscape, true);
      dialog?.close();
    };
  }, []);

  return (
    <dialog
      ref={ref}
      aria-label={label}
      className={className}
      onCancel={onDismiss}
      onClick={({ target, currentTarget, detail }) => {
        // The backdrop, unless this is the rest of a double click that opened it.
        if (target === currentTarget && detail < 2) onDismiss();
      }}
    >
      <div>{children}</div>
    </dialog>
  );
}
