const SURNAMES =
  '王李张刘陈杨黄赵吴周徐孙马朱胡郭何林高罗郑梁谢宋唐许邓韩冯曹彭曾肖田董潘袁蔡蒋余于杜叶程魏苏吕丁任卢姚沈钟姜崔谭陆范汪廖石金韦贾夏付傅方邹熊白孟秦邱侯江尹薛闫阎段雷龙黎史陶贺毛郝顾龚邵万覃武钱戴严欧莫孔向常汤康易乔赖文施洪辛柯庄温牛樊葛邢安齐伍庞颜倪聂章鲁岳翟殷詹申耿关兰焦俞左柳甘祝包宁尚符舒阮纪梅童凌毕单季裴霍涂成苗谷盛曲翁冉骆蓝路游靳管柴蒙鲍华喻祁蒲房滕屈饶解牟艾尤阳时穆农司卓古吉缪简车项连芦麦褚娄窦戚岑景党宫费卜冷晏席卫米柏宗瞿桂全佟应臧闵苟邬边卞姬师和仇栾隋商刁沙荣巫寇桑郎甄丛仲虞敖巩明佘池查麻苑迟邝官封谈匡鞠惠荆乐冀郁胥南班储原栗燕楚鄢劳谌奚皮粟冼蔺楼盘满闻厉伊仝海花阚权强帅屠朴盖练廉禹井祖漆巴丰支卿狄平计索宣晋相初云容敬来扈晁芮都普阙浦戈伏鹿薄邸雍辜羊乌母裘亓修邰赫杭况那宿鲜印逯隆茹诸战慕危玉银亢嵇公哈湛宾戎勾茅利呼居揭干但尉冶斯元束檀衣信展阴昝智幸奉植衡富尧闭由萧区';
const COMPOUND_SURNAMES =
  '欧阳|司马|上官|诸葛|东方|皇甫|尉迟|公孙|慕容|司徒|令狐|夏侯|端木|宇文|长孙|南宫|轩辕|独孤|呼延|闻人|澹台|西门|申屠|钟离|赫连|淳于|濮阳|百里|第五';
const TITLES =
  '先生|女士|小姐|师傅|经理|老板娘?|主管|主任|店长|厂长|队长|老师|阿姨|大姐|大哥|总|工|姐|哥';

const HAN_NAME = new RegExp(
  `^(?:${COMPOUND_SURNAMES}|[${SURNAMES}老小阿])(?:\\p{Script=Han}{1,2}|\\p{Script=Han}{0,2}(?:${TITLES}))$`,
  'u',
);
const BARE_TITLE = new RegExp(`^(?:${TITLES}|司机|司机师傅)$`);
const TRANSLITERATED_NAME = /^\p{Script=Han}{1,8}(?:·\p{Script=Han}{1,8}){1,2}$/u;
const NAME_CHARACTERS =
  /^(?:\p{Script=Han}{2,6}|[a-z]{2,12}(?: [a-z]{1,12}){0,2}\p{Script=Han}?)$/iu;

/** Function words and goods, which mark a phrase as chat. */
const NON_NAME_CHARACTERS =
  /[的了吗吧呢啊哦嗯呀别不没这那是在有要去来到给把我你他她们下就都还再等快急送货车箱冻冷藏鲜虾鱼蟹肉鸡鸭菜果奶部]/;

/** People whom a message mentions besides the contact. */
const ROLE = /^(?:司机|驾驶员|门卫|保安|前台|调度|财务|客服|业务员|老板|办公室)/;

const TRANSLITERATION_CHARACTERS =
  /[阿艾巴白拜贝比别波伯卜不布达德迪地丁东都多额恩尔法凡夫甫盖格根古哈海罕汗合和赫胡吉加江杰卡喀凯坎克肯库拉来莱兰勒雷里力丽利列林鲁玛马买麦迈曼毛梅美孟米敏明莫姆木穆那娜纳乃尼妮努诺帕皮普其奇恰乔热仁日肉如茹萨赛色森沙莎山斯司苏孙索塔台泰坦特提铁图吐托瓦外旺维吾乌西希夏仙肖辛逊牙亚娅耶叶依伊衣英尤玉再则泽扎孜兹卓祖]/g;

/** Whether `text` is a known surname with a given name or title, or a name such as 买买提·艾力. */
export function isTypicalName(text: string): boolean {
  return HAN_NAME.test(text) || TRANSLITERATED_NAME.test(text);
}

export function isPossibleName(text: string): boolean {
  const isSurname = text.length === 1 && SURNAMES.includes(text);
  const isUncommonName = NAME_CHARACTERS.test(text) && !NON_NAME_CHARACTERS.test(text);
  return !BARE_TITLE.test(text) && (isTypicalName(text) || isSurname || isUncommonName);
}

export function startsWithRole(text: string): boolean {
  return ROLE.test(text);
}

/** Whether most characters of `text` are usual in names such as 阿依古丽 or 吐尔逊. */
export function isTransliteration(text: string): boolean {
  return text.replace(TRANSLITERATION_CHARACTERS, '').length < text.length / 2;
}

/** Few keyboards offer the middle dot, so people type a period instead. */
export function normalizeNameDots(name: string): string {
  return name.replace(/(?<=\p{Script=Han})[.。·]+(?=\p{Script=Han})/gu, '·');
}
