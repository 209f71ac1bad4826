const en = {
  rokuyo: {
    taian: {
      name: 'Taian',
      description: 'Traditionally the luckiest day, good from morning to night and popular for weddings.',
    },
    shakko: {
      name: 'Shakko',
      description: 'Traditionally an unlucky day, apart from the hours around noon, 11:00 to 13:00.',
    },
    sensho: {
      name: 'Sensho',
      description: 'A day said to favor acting early, with a lucky morning and an unlucky afternoon.',
    },
    tomobiki: {
      name: 'Tomobiki',
      description: 'A day said to draw friends along, so it suits celebrations and is avoided for funerals.',
    },
    senbu: {
      name: 'Senbu',
      description: 'A day said to favor staying calm, with an unlucky morning and a luckier afternoon.',
    },
    butsumetsu: {
      name: 'Butsumetsu',
      description: 'Traditionally the least lucky day, often avoided for weddings and celebrations.',
    },
  },
  solarTerm: {
    risshun: {
      name: 'Start of Spring',
      description: 'Spring begins in the traditional calendar, on the day after Setsubun.',
    },
    usui: { name: 'Rainwater', description: 'Snow turns to rain, and the ice begins to melt.' },
    keichitsu: {
      name: 'Insects Awaken',
      description: 'The ground warms, and creatures come out from their winter sleep.',
    },
    shunbun: {
      name: 'Spring Equinox',
      description: 'Day and night are almost equal in length, and from here the days are longer.',
    },
    seimei: {
      name: 'Pure and Clear',
      description: 'The air is clear, flowers open, and everything looks fresh and bright.',
    },
    kokuu: { name: 'Grain Rain', description: 'Gentle spring rain waters the fields and helps the grain grow.' },
    rikka: {
      name: 'Start of Summer',
      description: 'Summer begins in the traditional calendar, as the new leaves turn green.',
    },
    shoman: {
      name: 'Lesser Ripening',
      description: 'Plants grow thick in the warm sun, and the wheat begins to ripen.',
    },
    boshu: { name: 'Grain in Ear', description: 'The time to plant rice and other grains, as the rainy season nears.' },
    geshi: {
      name: 'Summer Solstice',
      description: 'The sun is at its highest, making this the longest day of the year.',
    },
    shousho: { name: 'Lesser Heat', description: 'The rainy season nears its end, and the summer heat sets in.' },
    taisho: { name: 'Greater Heat', description: 'The hottest time of the year begins.' },
    risshu: {
      name: 'Start of Autumn',
      description: 'Autumn begins in the traditional calendar, though the summer heat lingers.',
    },
    shosho: { name: 'End of Heat', description: 'The heat eases, and mornings and evenings begin to feel cool.' },
    hakuro: { name: 'White Dew', description: 'The nights grow cool, and dew shines white on the morning grass.' },
    shubun: {
      name: 'Autumn Equinox',
      description: 'Day and night are almost equal in length, and from here the nights are longer.',
    },
    kanro: { name: 'Cold Dew', description: 'The dew turns cold as autumn deepens.' },
    soko: { name: 'First Frost', description: 'Frost begins to form in the mornings, and the leaves change color.' },
    ritto: {
      name: 'Start of Winter',
      description: 'Winter begins in the traditional calendar, as the first cold winds blow.',
    },
    shosetsu: { name: 'Lesser Snow', description: 'The air turns cold, and the first light snow begins to fall.' },
    taisetsu: { name: 'Greater Snow', description: 'Snow covers the mountains, and winter arrives in earnest.' },
    toji: {
      name: 'Winter Solstice',
      description: 'The shortest day of the year, marked by eating pumpkin and taking a yuzu bath.',
    },
    shokan: {
      name: 'Lesser Cold',
      description: 'The midwinter cold sets in, and lasts about a month until spring begins.',
    },
    daikan: { name: 'Greater Cold', description: 'The coldest time of the year begins.' },
  },
  luckyDay: {
    ichiryumanbaibi: {
      name: 'Day of Abundance',
      description:
        'One grain is said to grow into ten thousand, so it is good for starting things and bad for borrowing.',
    },
    tenshanichi: {
      name: "Heaven's Pardon",
      description:
        'Heaven is said to forgive all on this day, the luckiest in the almanac, which comes only a few times a year.',
    },
  },
};

const ja: typeof en = {
  rokuyo: {
    taian: {
      name: '大安',
      description: '一日を通して何をするにもよいとされ、結婚式などのお祝いごとに選ばれる日です。',
    },
    shakko: { name: '赤口', description: '11時から13時ごろだけが吉で、それ以外の時間は凶とされる日です。' },
    sensho: { name: '先勝', description: '何ごとも早めがよく、午前は吉、午後は凶とされる日です。' },
    tomobiki: { name: '友引', description: '「友を引く」としてお祝いごとに向き、お葬式は避けられる日です。' },
    senbu: { name: '先負', description: 'あせらず静かに過ごすのがよく、午前は凶、午後は吉とされる日です。' },
    butsumetsu: { name: '仏滅', description: '六曜でいちばんの凶日とされ、お祝いごとは避けられることが多い日です。' },
  },
  solarTerm: {
    risshun: { name: '立春', description: '節分の翌日で、暦の上ではこの日から春が始まります。' },
    usui: { name: '雨水', description: '雪が雨に変わり、氷がとけ始めるころです。' },
    keichitsu: { name: '啓蟄', description: '大地があたたまり、冬ごもりしていた虫たちが出てくるころです。' },
    shunbun: { name: '春分', description: '昼と夜の長さがほぼ同じになり、この日を境に昼のほうが長くなっていきます。' },
    seimei: { name: '清明', description: '空気が澄んで花が咲き、すべてが生き生きとして見えるころです。' },
    kokuu: { name: '穀雨', description: 'やわらかな春の雨が田畑をうるおし、穀物を育てるころです。' },
    rikka: { name: '立夏', description: '新緑がまぶしくなり、暦の上ではこの日から夏が始まります。' },
    shoman: { name: '小満', description: '陽気がよくなって草木が茂り、麦の穂が実り始めるころです。' },
    boshu: { name: '芒種', description: '稲などの穀物を植える時期で、梅雨入りも近いころです。' },
    geshi: { name: '夏至', description: '太陽がもっとも高くのぼり、一年でいちばん昼が長い日です。' },
    shousho: { name: '小暑', description: '梅雨明けが近づき、暑さが本格的になるころです。' },
    taisho: { name: '大暑', description: '一年でもっとも暑さがきびしくなるころです。' },
    risshu: { name: '立秋', description: '暦の上では秋が始まり、この日からの暑さを残暑と呼びます。' },
    shosho: { name: '処暑', description: '暑さがやわらぎ、朝夕に涼しさを感じ始めるころです。' },
    hakuro: { name: '白露', description: '夜の空気が冷え、草花に朝露が白く光るころです。' },
    shubun: { name: '秋分', description: '昼と夜の長さがほぼ同じになり、この日を境に夜が長くなっていきます。' },
    kanro: { name: '寒露', description: '草木に冷たい露がおり、秋が深まるころです。' },
    soko: { name: '霜降', description: '朝に霜がおり始め、木々の葉が色づくころです。' },
    ritto: { name: '立冬', description: '木枯らしが吹き始め、暦の上ではこの日から冬が始まります。' },
    shosetsu: { name: '小雪', description: '冷えこみが増し、雪がちらつき始めるころです。' },
    taisetsu: { name: '大雪', description: '山々が雪におおわれ、本格的な冬がやってくるころです。' },
    toji: { name: '冬至', description: '一年でいちばん昼が短い日で、かぼちゃを食べてゆず湯に入る習わしがあります。' },
    shokan: { name: '小寒', description: '「寒の入り」とも呼ばれ、寒さがきびしくなり始めるころです。' },
    daikan: { name: '大寒', description: '一年でもっとも寒さがきびしくなるころです。' },
  },
  luckyDay: {
    ichiryumanbaibi: {
      name: '一粒万倍日',
      description: '一粒のもみが万倍に実るとされ、何かを始めるのによく、借りごとには向かない日です。',
    },
    tenshanichi: { name: '天赦日', description: '天がすべてを赦すとされる、年に数回しかない暦の上で最上の吉日です。' },
  },
};

export const almanac = { en, ja };
