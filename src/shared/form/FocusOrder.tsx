import {
  createContext,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useState,
} from 'react';
import { Keyboard, type TextInput } from 'react-native';

type InputRef = RefObject<TextInput | null>;

const FocusOrderContext = createContext<Set<InputRef> | null>(null);

/** Lets the keyboard's Next key move through the text inputs inside, in their mounting order. */
export function FocusOrder({ children }: { children: ReactNode }) {
  const [inputRefs] = useState(() => new Set<InputRef>());
  return <FocusOrderContext value={inputRefs}>{children}</FocusOrderContext>;
}

/** Returns a function that focuses the input after `inputRef`, or hides the keyboard at the last. */
export function useFocusNext(inputRef: InputRef): () => void {
  const inputRefs = useContext(FocusOrderContext);
  useEffect(() => {
    inputRefs?.add(inputRef);
    return () => void inputRefs?.delete(inputRef);
  }, [inputRefs, inputRef]);

  return () => {
    const orderedRefs = [...(inputRefs ?? [])];
    const nextInput = orderedRefs[orderedRefs.indexOf(inputRef) + 1]?.current;
    if (nextInput) nextInput.focus();
    else Keyboard.dismiss();
  };
}
