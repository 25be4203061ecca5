export { default as PaywallScreen } from '@/components/paywall/PaywallSheet';
