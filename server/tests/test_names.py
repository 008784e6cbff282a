from sambung.names import normalize_name


def test_curly_and_straight_apostrophes_are_one_name():
    assert normalize_name("Ma\u2019ruf  Amin") == normalize_name("MA'RUF Amin")
