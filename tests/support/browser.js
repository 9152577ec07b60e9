export * from '../../tools/drive/browser.js';
