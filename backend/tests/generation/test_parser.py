import pytest

from app.generation.parsing.pronouns import shift_to_second_person


@pytest.mark.parametrize(
    ("question", "expected_form", "expected_span"),
    [
        ("Should I resign and move to the coast?", "action", "resign and move to the coast"),
        ("Is it wise for me to give up the allotment?", "action", "give up the allotment"),
        ("Shouldn't I step back?", "action", "step back"),
        ("quit my job?", "action", "quit my job"),
        ("not sure if i should renew my contract", "action", "renew my contract"),
        ("Should we have another baby?", "joint_action", "have another baby"),
        ("Should I not go to the reunion?", "abstention", "go to the reunion"),
        ("Which job should I take?", "open_choice", "which job to take"),
        ("Should I stay, leave or wait?", "open_choice", "whether to stay, leave or wait"),
        ("WILL I GET THE CONTRACT", "prediction", "I will get the contract"),
        ("Will my job interview go well?", "prediction", "my job interview will go well"),
        ("am i gonna pass tmrw 🤞", "prediction", "I am going to pass tomorrow"),
        ("How long will it take to find customers?", "duration", "find customers"),
        ("When will I get fired?", "outlook", "when I will get fired"),
        ("How will the trip go?", "outlook", "how the trip will go"),
        ("does my ex still think about me 🥺💔", "third_person", "whether my ex still thinks about me"),
        ("Did she mean it?", "third_person", "whether she meant it"),
        ("Does he love me and want me back?", "third_person", "whether he loves me and wants me back"),
        ("why hasnt the recruiter called me", "third_person", "why the recruiter hasn’t called me"),
        ("Is this job right for me?", "state", "this job is right for me"),
        ("Is the woman who runs my choir annoyed?", "state", "the woman who runs my choir is annoyed"),
        ("Is the man I lent my van to avoiding me", "state", "the man I lent my van to is avoiding me"),
        ("Are the hours I'm putting in worth it", "state", "the hours I’m putting in are worth it"),
        ("Is being the youngest holding me back?", "state", "being the youngest is holding me back"),
        ("Is teaching the right career?", "state", "teaching is the right career"),
        ("Did the Paris job derail my career?", "state", "the Paris job derailed my career"),
        ("Why does everything I start fizzle out", "inquiry", "why everything I start fizzles out"),
        ("should i not have told her", "state", "it was a mistake to have told her"),
        ("Is moving to Leeds a bad idea?", "noun_phrase", "the idea of moving to Leeds"),
        ("shld i take the job or nah", "action", "take the job"),
        ("Should I have told her?", "state", "I should have told her"),
        ("Why don't I feel excited?", "why", "I don’t feel excited"),
        ("how do i tell my parents that im emigrating", "goal", "tell my parents that I’m emigrating"),
        ("I'm worried that my friends will outgrow me.", "worry", "that my friends will outgrow me"),
        ("worried about my son", "worry", "about my son"),
        ("What if I fail?", "worry", "that I might fail"),
        ("I feel stuck", "feeling", "I feel stuck"),
        ("My partner read my diary", "statement", "my partner read my diary"),
        ("Mark has stopped writing", "statement", "Mark has stopped writing"),
        ("Today is my last day at the firm", "statement", "today is my last day at the firm"),
        ("advice on the attic", "noun_phrase", "the attic"),
        ("job", "noun_phrase", "my job"),
        ("What is holding me back?", "inquiry", "what is holding me back"),
        ("What would a simpler life look like?", "inquiry", "what a simpler life would look like"),
        ("Почему мне так одиноко?", "fallback", "Почему мне так одиноко?"),
        ("kya mujhe is saal promotion milega", "fallback", "kya mujhe is saal promotion milega"),
    ],
)
def test_matches_form_and_span(content, question, expected_form, expected_span):
    parsed = content.parser.parse_question(question)

    assert (parsed.form, parsed.span) == (expected_form, expected_span)


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("Go freelance or stick with the agency?", ("go freelance", "stick with the agency")),
        ("Should I stay or should I go?", ("stay", "go")),
        ("Should I move to Lisbon or Porto?", ("move to Lisbon", "move to Porto")),
        ("Should I buy the red one or the blue one?", ("buy the red one", "buy the blue one")),
        ("Leeds or Bristol?", ("Leeds", "Bristol")),
    ],
)
def test_splits_a_choice_into_two_sides(content, question, expected):
    parsed = content.parser.parse_question(question)

    assert (parsed.first, parsed.second) == expected


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("my boss takes credit for my work what do i do", "My boss takes credit for my work."),
        ("If the cottage is still free, should I take it?", "If the cottage is still free,"),
        ("Should I ask her to dinner?? We talk every morning!", ""),
    ],
)
def test_keeps_background_only_when_it_contains_the_subject(content, question, expected):
    assert content.parser.parse_question(question).context == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("whether my ex thinks about me", "whether your ex thinks about you"),
        ("I am sure that I really was right", "you are sure that you really were right"),
        ("whether Sam and I can agree", "whether you and Sam can agree"),
        ("move to the US at 9 am", "move to the US at 9 am"),
        ("tell my boss “I quit”", "tell your boss “I quit”"),
    ],
)
def test_shifts_to_second_person(text, expected):
    assert shift_to_second_person(text) == expected
