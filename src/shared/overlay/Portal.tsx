import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

type SetPortalContent = (id: string, content: ReactNode | undefined) => void;

const PortalContext = createContext<SetPortalContent>(() => {
  throw new Error('Portal requires a PortalHost');
});

const TopLayerContext = createContext(true);

/**
 * Draws portals above the navigator. React Native's `Modal` is not used: iOS cannot present a
 * dialog, the camera or the share sheet while another modal is open or closing. A screen reader
 * reaches only the topmost layer.
 */
export function PortalHost({ children }: { children: ReactNode }) {
  const [contentById, setContentById] = useState(new Map<string, ReactNode>());
  const setContent = useCallback<SetPortalContent>((id, content) => {
    setContentById(previous => {
      const next = new Map(previous);
      if (content === undefined) next.delete(id);
      else next.set(id, content);
      return next;
    });
  }, []);

  return (
    <PortalContext value={setContent}>
      <Layer isTop={contentById.size === 0} style={{ flex: 1 }}>
        {children}
      </Layer>
      {[...contentById].map(([id, content], index) => (
        <Layer key={id} isTop={index === contentById.size - 1} style={StyleSheet.absoluteFill}>
          {content}
        </Layer>
      ))}
    </PortalContext>
  );
}

function Layer({ isTop, ...props }: ViewProps & { isTop: boolean }) {
  return (
    <TopLayerContext value={isTop}>
      <View aria-hidden={!isTop} collapsable={false} {...props} />
    </TopLayerContext>
  );
}

/** Returns false while a portal covers the caller's screen or portal. */
export function useIsTopLayer(): boolean {
  return useContext(TopLayerContext);
}

/** `children` render in the host, so they see its contexts and not those of the screen. */
export function Portal({ children }: { children: ReactNode }) {
  const id = useId();
  const setContent = useContext(PortalContext);
  useLayoutEffect(() => setContent(id, children), [id, children, setContent]);
  useLayoutEffect(() => () => setContent(id, undefined), [id, setContent]);
  return null;
}
