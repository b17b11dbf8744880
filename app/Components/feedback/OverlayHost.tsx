import {
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Keyboard} from 'react-native';
import {ConfirmDialog} from './ConfirmDialog';
import {OutletContext, OverlaysContext, type Overlays} from './overlays';
import {Toast} from './Toast';

interface Props {
  children: ReactNode;
}

/** Holds the toast and the open question, and draws them above everything. */
export function OverlayHost({children}: Props): ReactElement {
  const [toast, setToast] = useState<ReactElement>();
  const [dialog, setDialog] = useState<ReactElement>();
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const toastsShown = useRef(0);
  const settleQuestion = useRef<(agreed: boolean) => void>(null);

  const overlays = useMemo<Overlays>(() => {
    function answer(agreed: boolean): void {
      settleQuestion.current?.(agreed);
      settleQuestion.current = null;
      setDialog(undefined);
    }

    return {
      toast: (text, action) =>
        setToast(
          <Toast
            key={++toastsShown.current}
            text={text}
            action={action}
            onDismiss={() => setToast(undefined)}
          />,
        ),
      confirm: question =>
        new Promise(resolve => {
          settleQuestion.current?.(false);
          settleQuestion.current = resolve;
          Keyboard.dismiss();
          setDialog(<ConfirmDialog question={question} onAnswer={answer} />);
        }),
      dismissQuestion: () => {
        if (!settleQuestion.current) return false;
        answer(false);
        return true;
      },
      claim: outletId => {
        setOutletIds(ids => [outletId, ...ids]);
        return () => setOutletIds(ids => ids.filter(id => id !== outletId));
      },
    };
  }, []);

  const [outletId] = outletIds;
  const content = (
    <>
      {dialog}
      {toast}
    </>
  );
  return (
    <OverlaysContext value={overlays}>
      <OutletContext value={{outletId, content}}>{children}</OutletContext>
      {outletId === undefined && content}
    </OverlaysContext>
  );
}
