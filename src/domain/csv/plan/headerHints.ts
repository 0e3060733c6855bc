const HEADER_HINTS = {
  title:
    /^(title|name|(item|product)( name| title)?|제목|이름|명칭|(품|품목|상품|제품|물품|도서)명?|タイトル|題名|名前|名称|品目|(品|商品|製品|書)名?)$/,
  description: /name|title|description|subject|내용|내역|적요|内容|摘要|件名/,
  note: /\b(notes?|comments?|memo|review|remarks?|description)\b|메모|비고|설명|メモ|備考|説明/,
  // Digits under these headers are not quantities, and must not be shown with grouping.
  identifier:
    /\b(id|isbn\d*|sku|upc|ean|zip|postcode|barcode|code|serial|model|version|year)\b|\b(no\.?|number)$|#$|번호|코드|연도|년도|番号|コード|型番|年度|年$/,
  amount:
    /\b(price|cost|amount|paid|fee|balance|spent|budget|worth|msrp)\b|(estimated|current|resale|market) value|가격|금액|비용|단가|정가|구매가|요금|잔액|価格|金額|値段|単価|定価|費用|料金|残高/,
  date: /\b(date|day|bought|purchased|added|created)\b|날짜|일자|일시|일$|日付|日時|日$/,
  statisticsDate: /^date$|purchase|bought|order|paid|^날짜$|^일자$|구매|구입|거래|^日付$|購入|取引/,
  alertDate:
    /expir|\b(due|deadline|warranty|renewal|renews|best before|use by)\b|기한|만료|만기|보증|갱신|期限|期日|満了|保証/,
  phone: /\b(phone|telephone|tel|mobile|fax)\b|전화|연락처|휴대폰|電話|携帯|連絡先/,
  classification: /^(category|(대|소)?분류|카테고리|費目|分類|大項目|カテゴリー?)$/,
  book: /\b(isbn\d*|authors?)\b|저자|지은이|著者/,
  ledger: /\b(payee|merchant|payment method|balance)\b|결제|잔액|가맹점|支払|残高|費目/,
  tags: /\b(tags?|labels|keywords|genres|bookshelves)$|태그|키워드|タグ|キーワード/,
};

/** Returns whether an English, Korean or Japanese header suggests that kind of content. */
export function hasHint(header: string, hint: keyof typeof HEADER_HINTS): boolean {
  const words = header
    .normalize('NFKC')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replaceAll('_', ' ');
  return HEADER_HINTS[hint].test(words.toLowerCase());
}
