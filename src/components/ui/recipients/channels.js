export const CHANNEL_ICONS = { sms: 'message-text', email: 'email' };

export const CHANNEL_KEYBOARD_TYPES = { sms: 'phone-pad', email: 'email-address' };
