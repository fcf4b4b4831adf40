# The engine on the development machine: the host process, desktop codecs, the simulation and the tests.
cmake_minimum_required(VERSION 3.22)
project(CycloraDevelopment LANGUAGES C CXX)

if(NOT CMAKE_BUILD_TYPE)
  set(CMAKE_BUILD_TYPE Release)
endif()
set(CMAKE_EXPORT_COMPILE_COMMANDS ON)
set(CMAKE_CXX_EXTENSIONS OFF)
set(CMAKE_UNITY_BUILD_BATCH_SIZE 0)
set(ENGINE_DIRECTORY ${CMAKE_CURRENT_SOURCE_DIR}/../../engine)

set(CYCLORA_SANITIZERS "" CACHE STRING "The value of -fsanitize, such as address,undefined or thread")
if(CYCLORA_SANITIZERS)
  add_compile_options(-O1 -g1 -fsanitize=${CYCLORA_SANITIZERS} -fno-sanitize-recover=all)
  add_link_options(-fsanitize=${CYCLORA_SANITIZERS})
endif()
set(SANITIZER_ENVIRONMENT
  LSAN_OPTIONS=suppressions=${CMAKE_CURRENT_SOURCE_DIR}/sanitizers/leak.supp
  TSAN_OPTIONS=suppressions=${CMAKE_CURRENT_SOURCE_DIR}/sanitizers/thread.supp)

add_subdirectory(${ENGINE_DIRECTORY} engine)

find_package(GTest REQUIRED)
find_package(PkgConfig REQUIRED)
pkg_check_modules(LibHeif REQUIRED IMPORTED_TARGET libheif)

file(GLOB_RECURSE SUPPORT_SOURCES CONFIGURE_DEPENDS codecs/*.cpp simulation/*.cpp)
add_library(cyclora_development STATIC ${SUPPORT_SOURCES})
target_include_directories(cyclora_development PUBLIC ${CMAKE_CURRENT_SOURCE_DIR})
target_link_libraries(cyclora_development PUBLIC cyclora_engine PRIVATE PkgConfig::LibHeif)

file(GLOB HOST_SOURCES CONFIGURE_DEPENDS host/*.cpp)
add_executable(cyclora_host ${HOST_SOURCES})
target_link_libraries(cyclora_host PRIVATE cyclora_development)

add_subdirectory(../../bench/native bench EXCLUDE_FROM_ALL)

# One test executable a directory of engine/tests, such as io_tests; the target engine_tests builds all.
enable_testing()
file(GLOB TEST_SUPPORT_SOURCES CONFIGURE_DEPENDS ${ENGINE_DIRECTORY}/tests/support/*.cpp)
add_library(cyclora_test_support STATIC EXCLUDE_FROM_ALL ${TEST_SUPPORT_SOURCES})
target_link_libraries(cyclora_test_support PUBLIC cyclora_development GTest::gtest GTest::gmock)
add_custom_target(engine_tests)
foreach(AREA analysis api compositing core io registration)
  file(GLOB TEST_SOURCES CONFIGURE_DEPENDS ${ENGINE_DIRECTORY}/tests/${AREA}/*.cpp)
  if(TEST_SOURCES)
    add_executable(${AREA}_tests EXCLUDE_FROM_ALL ${TEST_SOURCES})
    target_link_libraries(${AREA}_tests PRIVATE cyclora_test_support GTest::gtest_main)
    add_dependencies(engine_tests ${AREA}_tests)
    add_test(NAME ${AREA} COMMAND ${AREA}_tests)
    set_tests_properties(${AREA} PROPERTIES ENVIRONMENT "${SANITIZER_ENVIRONMENT}")
  endif()
endforeach()
target_compile_definitions(api_tests PRIVATE CYCLORA_FIXTURE_DIRECTORY="${ENGINE_DIRECTORY}/../test/fixtures")

# The tests of io compare with these libraries directly.
find_package(JPEG REQUIRED)
find_package(ZLIB REQUIRED)
pkg_check_modules(LittleCms REQUIRED IMPORTED_TARGET lcms2)
target_link_libraries(io_tests PRIVATE JPEG::JPEG ZLIB::ZLIB PkgConfig::LittleCms)

add_subdirectory(../phone/binding binding)
