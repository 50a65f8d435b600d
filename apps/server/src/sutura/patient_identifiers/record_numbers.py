from sutura.patient_identifiers.pattern_parts import (
    LABEL_END,
    WORD_END,
    YEAR,
    allow_dots,
    compile_pattern,
    join_phrases,
)

NUMBER_WORD = join_phrases(
    r" (?:(?:id|identification) )?(?:number|numero|num|no|nr|n°|№|#|identifier|id|reference|ref)"
)
NUMBER_OF = "(?:número|num|n o|n°|nro) (?:de |do |d['’]|di )?"

# A label that means a patient's record wherever it stands.
RECORD_LABEL = join_phrases(
    allow_dots("mrn|uhid"),
    "(?:medical|med|health) rec(?:ord)? (?:number|num|no|#|id)",
    f"{NUMBER_OF}(?:historia(?: clínica)?|expediente|paciente|patient|dossier|prontuário|utente|cartella)",
    "(?:patienten|pat|fall|versicherten|dossier) (?:nummer|nr|id)|(?:protokol|dosya|hasta) no",
    "no rm|rekam medis|истори[яи] болезни|номер карты|mã bệnh nhân",
    "(?:住院|病历|病歷|病案|门诊)[号號]碼?|(?:患者|カルテ)(?:id|番号)|(?:등록|환자)번호",
    "رقم (?:الملف|السجل)(?: الطبي)?",
)
# A label that also has another meaning. With NUMBER_WORD or a long value it means a record.
SHORT_RECORD_LABEL = join_phrases(
    allow_dots("urn|ur|mrd|mr|emr|ehr|mpi|hrn|crn|hn|pid|csn|fin|ipd|opd"),
    allow_dots("nhs|chi|h&c|hcn|nhi|ihi|phn|ohip|nhif|nhis|mbi|abha|cnic"),
    "medicare|medicaid|(?:medical|health) record|chart|folder|national id|emirates id|aadhaa?r|nric",
    "nhc|historia clínica|expediente|prontuário|cartão sus|cpf|dni|curp|ipp|dossier|cartella clinica(?: n)?",
    "codice fiscale|pesel|bsn|personnummer",
)
# These mean a record only with NUMBER_WORD.
CLINICAL_NOUN = join_phrases(
    "hospital|hosp|unit|(?:in |out )?patient(?:['’]s)?|pt|record|case (?:notes?|sheet)|admission|clinic",
    allow_dots("ip|op|cr"),
    "insurance|health (?:card|plan)|medical aid|beneficiary",
)
GENERAL_NOUN = join_phrases(
    "case|file|card|reg|regn|registration|encounter|episode|visit|accession|specimen|account|acct",
    "policy|member|subscriber|passport|identity|id",
)
SOCIAL_SECURITY_LABEL = join_phrases("s s n|ss(?= #)|soc(?:ial)? sec(?:urity)?")

UNIT = join_phrases(
    "units?|m?iu|ml|[mnp]g|mcg|kg|mm|cm|copies|cells|cfu|per|%|hours?|days?|weeks?|years?|digits?",
    "patients|cases|people|operations|procedures|admissions|beds|dollars|usd|eur|gbp",
)
NOT_QUANTITY = rf"(?!\d[\d,.]{{0,15}}[ /-]?{UNIT}(?![a-z]))"
NOT_YEAR = rf"(?!{YEAR}(?:[-/](?:19|20)?\d\d)?(?![-/.]?[a-z0-9]| \d))"
NOT_DATE = rf"(?!(?:\d\d?[./-]\d\d?[./-]{YEAR}|\d\d?/\d\d?/\d\d|{YEAR}-\d\d-\d\d){WORD_END})"
NOT_ROUND_NUMBER = rf"(?!\d{{1,12}}000{WORD_END})"
NOT_COMPACT_DATE = r"(?!20[2-9]\d(?:0\d|1[0-2])[0-3]\d(?!\d))"
NOT_ARTICLE_NUMBER = r"(?!e\d)"
NOT_DECIMAL = r"(?!\d{1,3}\.\d{1,3}(?![.\d]))"

SEPARATOR = r"[\s:=#.*_\"'“”(\[|>-]{0,40}+"
LINKING_WORD = join_phrases(r"is|was|reads|es|est|ist|为|是|は|[a-z][a-z\s]{0,20}\)")
LINK = rf"{LABEL_END}\)?{SEPARATOR}(?:{LINKING_WORD}{LABEL_END}{SEPARATOR})?"

# A site's letters before the digits, as in KBTH/2291 or RX 441209.
SITE_PREFIX = r"(?:(?:[a-z]{1,5}[-/]){1,3}|(?!of|in|to|for|at|by|and|on|or|has)[a-z]{1,3} (?=(?:\d ?){5}))?"
CODE_GROUP = r"[a-z]{0,6}\d[a-z0-9]{0,30}+"
JOINED_GROUPS = rf"{CODE_GROUP}(?:[-/.](?:[a-z]{{1,5}}[-/])?{CODE_GROUP}){{0,6}}"
SPACED_GROUPS = rf"[a-z]{{0,3}}\d{{1,4}}(?: {NOT_QUANTITY}\d{{1,7}}(?![a-z0-9]|[./-]\d)){{1,4}}"
VALUE = rf"{NOT_QUANTITY}{NOT_YEAR}{NOT_DECIMAL}{SITE_PREFIX}(?:{SPACED_GROUPS}|{JOINED_GROUPS})"

LABELLED_SSN = compile_pattern(
    SOCIAL_SECURITY_LABEL, f"{NUMBER_WORD}?", LINK, rf"\d{{3}}[ .-]?\d\d[ .-]?\d{{4}}{WORD_END}"
)
LABELLED_RECORD_NUMBER = compile_pattern(RECORD_LABEL, f"{NUMBER_WORD}?", LINK, VALUE)
NUMBER_AFTER_CLINICAL_NOUN = compile_pattern(
    f"(?:{SHORT_RECORD_LABEL}|{CLINICAL_NOUN})", f"(?: {GENERAL_NOUN})?", NUMBER_WORD, LINK, VALUE
)
AMBIGUOUS_LABEL = f"(?:{SHORT_RECORD_LABEL}|{GENERAL_NOUN}{NUMBER_WORD})"
NUMBER_AFTER_AMBIGUOUS_LABEL = compile_pattern(AMBIGUOUS_LABEL, LINK, NOT_DATE, NOT_ROUND_NUMBER, VALUE)
CODE_AFTER_AMBIGUOUS_LABEL = compile_pattern(
    AMBIGUOUS_LABEL, LINK, r"[a-z]{1,3}[-/]?", NOT_YEAR, r"\d{4}", WORD_END
)
# As in "the MRN on her band is 4471902" and "her hospital number, 4471902".
NUMBER_NEAR_LABEL = compile_pattern(
    f"(?:{RECORD_LABEL}|(?:{SHORT_RECORD_LABEL}|{CLINICAL_NOUN}){NUMBER_WORD})",
    r"(?:,|(?: [a-z'’]{1,15}){1,5}?(?: is| was| be| as| reads|:)) ",
    NOT_DATE,
    NOT_ROUND_NUMBER,
    VALUE,
)
NUMBER_BEFORE_LABEL = compile_pattern(JOINED_GROUPS, rf" ?\({RECORD_LABEL}\)")

NON_PATIENT_LABEL = join_phrases(
    "pmids?|pubmed|pmc(?:id)?|isbn|issn|orcid|nct|isrctn|crd|pactr|actrn|eudract|trial|study|abstract|poster",
    "snomed(?: ct)?|sctid|loinc|omim|code|rs|nm|grant|irb|ethics|approval|protocol|version|firmware|img",
    "gmc|nmc|npi|licen[cs]e|council|course|conference|membership|meeting|webinar|zoom|passcode|ticket",
    "lot|batch|serial|s/n|ref|model|part|cat|catalog(?:ue)?|product|order|invoice|tracking|bank",
    "phone|tel|telephone|mobile|cell|fax|whatsapp|call|ring|pager|bleep|ext",
    "cochrane|n(?= =)|total|population|count|load|about|over",
)
NON_PATIENT_NUMBER = compile_pattern(
    r"(?:(?:https?://|www\.|10\.\d{4,9}/)\S{1,500}",
    rf"|(?:[+$€£¥₹]|{NON_PATIENT_LABEL}(?: (?:me|us|on|at|registration|account)){{0,2}}{NUMBER_WORD}?{LINK})",
    rf"{SITE_PREFIX}{JOINED_GROUPS}(?:(?:, | and | )\d{{2,12}}){{0,8}})",
)

# An unlabelled number stands alone: it is no part of a decimal, a ratio, a range or a file name.
ALONE_START = r"(?=[a-z]{0,3}\d)(?<![a-z0-9][.,:/_-])"
ALONE_END = r"(?![a-z0-9]|[.,:/_-][a-z0-9])"
UNLABELLED_NUMBER = compile_pattern(
    ALONE_START,
    NOT_QUANTITY,
    NOT_ROUND_NUMBER,
    NOT_COMPACT_DATE,
    NOT_ARTICLE_NUMBER,
    r"(?:\d{7,12}|[a-z]{1,3}\d{6,10})",
    ALONE_END,
)
# Hospitals have labels of their own, which only the word for "number" gives away.
NUMBER_AFTER_UNKNOWN_LABEL = compile_pattern(r"(?:number|no[.:]|id)", LINK, NOT_DATE, NOT_ROUND_NUMBER, VALUE)
UNLABELLED_NHS_NUMBER = compile_pattern(ALONE_START, r"\d{3}[ -]\d{3}[ -]", NOT_QUANTITY, r"\d{4}", ALONE_END)
UNLABELLED_SSN = compile_pattern(ALONE_START, r"\d{3}-\d\d-\d{4}", ALONE_END)


def has_nhs_check_digit(digits: str) -> bool:
    return sum(int(digit) * (10 - index) for index, digit in enumerate(digits)) % 11 == 0
