import {judgeAddress} from '../../Services/Device/paymentAddresses';

const payment = {
  url: 'https://pay.example/invoices/7',
  returnUrl: 'https://sanh.example/api/v1/return',
  allowedOrigins: ['https://bank.example:443'],
};

test.each([
  ['https://pay.example/confirm', 'load'],
  ['https://PAY.example?step=2', 'load'],
  ['https://bank.example/otp', 'load'],
  ['about:blank', 'load'],
  ['https://pay.example/?next=https://sanh.example/api/v1/return', 'load'],
  ['https://sanh.example/api/v1/returns', 'load'],
  ['https://sanh.example/api/v1/return', 'return'],
  ['https://sanh.example/api/v1/return?paid=1#done', 'return'],
  ['https://pay.example.other.example/', 'block'],
  ['https://pay.example@other.example/', 'block'],
  ['https://pay.example:8443/', 'block'],
  ['http://pay.example/', 'block'],
  ['https://other.example/api/v1/return', 'block'],
  ['intent://pay.example/#Intent;end', 'block'],
  ['file:///data/', 'block'],
])('a payment page that opens %s is told: %s', (address, verdict) => {
  expect(judgeAddress(address, payment)).toBe(verdict);
});
