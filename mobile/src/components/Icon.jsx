import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

/** A Material Design icon. It is decoration: the control around it carries the name. */
export function Icon({ name, size, color, style }) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color} style={style} />;
}
