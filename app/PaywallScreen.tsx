export { default } from '@/components/paywall/PaywallSheet';
