import { Text as NativeText } from 'react-native';

const variants = {
  wordmark: { type: 'text-size-wordmark', weight: 'bold', tone: 'heading' },
  smallWordmark: { type: 'text-size-page-title', weight: 'bold', tone: 'heading' },
  title: { type: 'text-size-page-title', weight: 'bold', tone: 'heading', level: 1 },
  heading: { type: 'text-size-sheet-title', weight: 'bold', tone: 'heading', level: 2 },
  name: { type: 'text-size-body', weight: 'semibold', tone: 'heading' },
  body: { type: 'text-size-body', weight: 'normal', tone: 'body' },
  label: { type: 'text-size-secondary', weight: 'semibold', tone: 'body' },
  secondary: { type: 'text-size-secondary', weight: 'normal', tone: 'secondary' },
  caption: { type: 'text-size-caption', weight: 'normal', tone: 'secondary' },
};

const weights = {
  light: 'font-light',
  normal: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const tones = {
  heading: 'text-heading',
  body: 'text-body',
  secondary: 'text-secondary',
  brand: 'text-brand',
  onBrand: 'text-on-brand',
  onPill: 'text-on-pill',
  danger: 'text-danger',
  onDanger: 'text-on-danger',
  success: 'text-success',
  warning: 'text-warning',
  onInverse: 'text-on-inverse',
};

export function Text({ variant = 'body', tone, weight, className = '', ...props }) {
  const style = variants[variant];
  return (
    <NativeText
      {...(style.level && { role: 'heading', 'aria-level': style.level })}
      className={`min-w-0 ${style.type} ${weights[weight ?? style.weight]} ${tones[tone ?? style.tone]} ${className}`}
      {...props}
    />
  );
}
