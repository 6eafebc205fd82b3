import { Component, useContext, useId, useLayoutEffect, useState } from 'react';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useLayers } from './LayerHost';

/**
 * A portal to the `LayerHost`: while mounted, its children cover the whole app. Back and Escape call
 * `onClose`. The children keep their screen's navigation and error boundary, and no other context.
 *
 * They get new props a commit late, which would move a text field's cursor. So a field's text is
 * state inside the layer, as it is in `FormText`.
 */
export function Layer({ label, onClose, children }) {
  const id = useId();
  const { show, hide } = useLayers();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const [crash, setCrash] = useState(null);

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <CrashRelay onCrash={setCrash}>{children}</CrashRelay>
        </NavigationRouteContext>
      </NavigationContext>
    );
    show({ id, label, onClose, children: content });
  }, [show, id, label, onClose, children, navigation, route]);
  useLayoutEffect(() => () => hide(id), [hide, id]);

  if (crash) throw crash;
  return null;
}

class CrashRelay extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    this.props.onCrash(error);
  }

  render() {
    return this.state.crashed ? null : this.props.children;
  }
}
